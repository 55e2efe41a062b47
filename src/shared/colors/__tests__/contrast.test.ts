import Color from 'color';
import { CHAT_COLORS, createColorRoles, DEFAULT_PALETTE, getBubbleColor } from '..';

const LOW_CONTRAST_PAIR = { background: '#F0F1E0', text: '#2F3300' };

it.each([DEFAULT_PALETTE.light, DEFAULT_PALETTE.dark, LOW_CONTRAST_PAIR])(
  'keeps secondary text at 4.5:1 on every bubble over %j',
  (pair) => {
    const secondary = Color(createColorRoles(pair, false).onSurfaceVariant);
    const ratios = Object.values(CHAT_COLORS).map((color) =>
      secondary.contrast(Color(getBubbleColor(pair.background, color))),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
