import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../shared/context';
import { parseWebUrl } from '../../shared/lib';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { Button, Header, IconButton, Notice, ProgressBar, Screen, Text } from '../../shared/ui';

export function BrowserScreen({ navigation, route }: RouteProps<'Browser'>) {
  const { WebPage } = useAppContext();
  const [loadedUrl, setLoadedUrl] = useState(route.params.url);
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function reloadPage() {
    setLoadedUrl(currentUrl);
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen>
      <Header>
        <IconButton icon="close" label={strings.common.close} onPress={() => navigation.goBack()} />
        <Text
          role="heading"
          variant="strong"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.host}
        >
          {parseWebUrl(currentUrl)?.host}
        </Text>
      </Header>
      {hasFailed || !parseWebUrl(loadedUrl) ? (
        <Notice icon="alert" title={strings.browser.failedTitle} body={strings.browser.failedBody}>
          <Button label={strings.common.retry} onPress={reloadPage} />
        </Notice>
      ) : (
        <View style={styles.page}>
          <WebPage
            url={loadedUrl}
            onUrlChange={setCurrentUrl}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
          {progress < 1 && (
            <View style={styles.progress}>
              <ProgressBar label={strings.common.loading} fraction={progress} />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, marginHorizontal: 4 },
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
