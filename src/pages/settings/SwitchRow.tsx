import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durations, sizes, useAppTheme } from '../../shared/theme';
import { OptionRow, type IconName } from '../../shared/ui';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));
  return (
    <OptionRow {...row} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View
        style={[
          styles.track,
          { borderColor: colors.outline },
          isOn && { backgroundColor: colors.primary },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.onPrimary : colors.primary },
            thumbStyle,
          ]}
        />
      </View>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderRadius: 16, borderWidth: sizes.outline },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
