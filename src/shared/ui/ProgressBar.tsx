import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useAppTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ backgroundColor: colors.secondaryContainer }}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: 4 } });
