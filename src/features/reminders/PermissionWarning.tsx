import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../shared/context';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { Button, runAction, Text } from '../../shared/ui';

export function PermissionWarning({
  message,
  openSettings,
}: {
  message: string;
  openSettings(): Promise<void>;
}) {
  const context = useAppContext();
  const { colors } = useAppTheme();
  return (
    <View role="alert" style={[styles.warning, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="secondary">{message}</Text>
      <Button
        label={strings.common.openSettings}
        onPress={() => runAction(context, openSettings())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    gap: 12,
    marginHorizontal: sizes.gutter,
    marginVertical: 8,
    padding: 12,
    borderRadius: sizes.fieldRadius,
  },
});
