import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../strings';
import { sizes } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
}

export function Header({ title, onBack, children }: HeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="back" label={strings.common.back} onPress={() => onBack()} />}
      {title !== undefined && (
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          style={[styles.title, !onBack && styles.leadingTitle]}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  title: { flex: 1, marginStart: 4 },
  leadingTitle: { marginStart: 12 },
});
