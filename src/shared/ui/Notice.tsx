import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
}

/** Fills a screen that is empty or has failed. Its children are the actions. */
export function Notice({ icon, title, body, children }: NoticeProps) {
  return (
    <ScrollView
      tabIndex={0}
      style={styles.notice}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Icon name={icon} size={48} tone="muted" />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="secondary" tone="muted" style={[styles.text, styles.body]}>
          {body}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: sizes.gutter,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  body: { marginBottom: 8, paddingHorizontal: 12 },
});
