import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sizes } from '../theme';
import { ICON_PATHS } from './iconPaths';
import { useToneColor, type Tone } from './Text';

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = sizes.icon, tone = 'normal' }: IconProps) {
  const color = useToneColor(tone);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path d={ICON_PATHS[name]} fill={color} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
