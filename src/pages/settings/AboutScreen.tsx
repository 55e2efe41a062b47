import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import type { RouteProps } from '../../shared/navigation';
import { strings } from '../../shared/strings';
import { sizes } from '../../shared/theme';
import { Header, Screen, SectionHeading, Text } from '../../shared/ui';

export function AboutScreen({ navigation }: RouteProps<'About'>) {
  return (
    <Screen>
      <Header title={strings.about.title} onBack={navigation.goBack} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Text variant="title" style={styles.paragraph}>
          {strings.appName}
        </Text>
        <Text variant="secondary" tone="muted" style={styles.paragraph}>
          {strings.about.version(version)}
        </Text>
        {strings.about.sections.map(({ title, body }) => (
          <Fragment key={title}>
            <SectionHeading>{title}</SectionHeading>
            <Text style={styles.paragraph}>{body}</Text>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: sizes.gutter },
  paragraph: { marginHorizontal: sizes.gutter },
});
