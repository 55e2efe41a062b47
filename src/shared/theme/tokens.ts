import type { TextStyle } from 'react-native';

const MONO_FAMILY = 'JetBrains Mono';
const PIXEL_FAMILY = 'PressStart2P-Regular';

export const sizes = {
  gutter: 20,
  chatGutter: 12,
  header: 56,
  row: 52,
  touchTarget: 48,
  icon: 24,
  outline: 2,
  shadowOffset: 4,
  controlRadius: 8,
  fieldRadius: 12,
} as const;

export const durations = { short: 150, medium: 250, highlight: 1000 } as const;

export const textVariants = {
  display: { fontFamily: PIXEL_FAMILY, fontSize: 16, lineHeight: 26 },
  title: { fontFamily: MONO_FAMILY, fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontFamily: MONO_FAMILY, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: MONO_FAMILY, fontSize: 15, lineHeight: 22, fontWeight: '600' },
  secondary: { fontFamily: MONO_FAMILY, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: MONO_FAMILY, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const inlineStyles = {
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
} as const satisfies Record<string, TextStyle>;
