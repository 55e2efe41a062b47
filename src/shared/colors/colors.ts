import Color from 'color';
import type { ColorPair, Palette } from '../ports';

const MIN_CONTRAST = 4.5;
const BUBBLE_TINT = 0.16;
const FIELD_OPACITY = 0.06;
const SECONDARY_OPACITIES = [0.72, 0.76, 0.8, 0.85, 0.9];

export const DEFAULT_PALETTE: Palette = {
  light: { background: '#F7F4EA', text: '#1C2B24' },
  dark: { background: '#0F1512', text: '#CFEBD8' },
};

export const CHAT_COLORS = {
  red: '#EF4444',
  orange: '#F97316',
  yellow: '#F5B301',
  lime: '#84CC16',
  green: '#22A565',
  teal: '#14B8A6',
  cyan: '#06B6D4',
  blue: '#3B82F6',
  indigo: '#6366F1',
  purple: '#A855F7',
  pink: '#EC4899',
  grey: '#78808C',
} as const;

function mixColors(base: string, overlay: string, opacity: number): string {
  return Color(base).mix(Color(overlay), opacity).hex();
}

export function getBubbleColor(background: string, chatColor: string): string {
  return mixColors(background, chatColor, BUBBLE_TINT);
}

/** The faintest tone that stays readable on the worst surface: a quote inside a bubble. */
function getSecondaryTextColor({ background, text }: ColorPair): string {
  const surfaces = Object.values(CHAT_COLORS).map((chatColor) =>
    Color(mixColors(getBubbleColor(background, chatColor), text, FIELD_OPACITY)),
  );
  const isReadable = (tone: string) =>
    surfaces.every((surface) => surface.contrast(Color(tone)) >= MIN_CONTRAST);
  return (
    SECONDARY_OPACITIES.map((opacity) => mixColors(background, text, opacity)).find(isReadable) ??
    text
  );
}

/** Derives every colour role from the background and text pair, under Paper's role names. */
export function createColorRoles(pair: ColorPair, isDark: boolean) {
  const { background, text } = pair;
  return {
    background,
    onBackground: text,
    primary: text,
    onPrimary: background,
    outline: text,
    outlineVariant: Color(text).alpha(0.4).string(),
    surfaceVariant: Color(text).alpha(FIELD_OPACITY).string(),
    onSurfaceVariant: getSecondaryTextColor(pair),
    secondaryContainer: Color(text).alpha(0.12).string(),
    error: isDark ? '#FF8A80' : '#B3261E',
    backdrop: 'rgba(0, 0, 0, 0.45)',
    // For labels over a photo, whose colours are unknown.
    inverseSurface: 'rgba(0, 0, 0, 0.6)',
    inverseOnSurface: '#FFFFFF',
  };
}
