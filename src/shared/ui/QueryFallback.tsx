import { StyleSheet, View } from 'react-native';
import { strings } from '../strings';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';
import { useIsSlow } from './useIsSlow';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

/** The loading or failed state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const isSlow = useIsSlow();
  if (query.isError) {
    return (
      <Notice icon="alert" title={strings.errors.loadFailed}>
        <Button label={strings.common.retry} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  return (
    <View style={styles.loading}>
      {isSlow && <Text tone="muted">{strings.common.loading}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
