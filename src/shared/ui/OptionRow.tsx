import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionRowProps extends TouchableProps {
  /** An icon's name, or an element shown in its position. */
  icon: IconName | ReactElement;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

/** A row of a menu, a sheet or the settings. Without `onPress` it only displays. */
export function OptionRow({
  icon,
  label,
  description,
  value,
  isDestructive,
  children,
  ...props
}: OptionRowProps) {
  const tone = isDestructive ? 'danger' : 'normal';
  const content = (
    <>
      {typeof icon === 'string' ? <Icon name={icon} tone={tone} /> : icon}
      <View style={styles.texts}>
        <View style={styles.label}>
          <Text tone={tone}>{label}</Text>
          {description !== undefined && (
            <Text variant="secondary" tone="muted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="secondary" tone="muted">
            {value}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  if (!props.onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  label: { maxWidth: '100%' },
});
