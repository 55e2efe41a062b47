import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textVariants, useAppTheme } from '../theme';

const COLOR_ROLES = {
  normal: 'onBackground',
  muted: 'onSurfaceVariant',
  danger: 'error',
  inverse: 'onPrimary',
  overMedia: 'inverseOnSurface',
} as const;

export type Tone = keyof typeof COLOR_ROLES;

export function useToneColor(tone: Tone): string {
  return useAppTheme().colors[COLOR_ROLES[tone]];
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'normal', style, ...props }: TextProps) {
  const color = useToneColor(tone);
  // The pixel face is twice as wide as the body, so a full 200% would not fit one word on a line.
  const maxScale = variant === 'display' ? 1.25 : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(textVariants);
