import { StyleSheet, View } from 'react-native';
import { CHAT_COLORS } from '../../shared/colors';
import { strings } from '../../shared/strings';
import { sizes, useAppTheme } from '../../shared/theme';
import { Icon, Touchable } from '../../shared/ui';

const COLOR_NAMES = Object.keys(CHAT_COLORS) as (keyof typeof CHAT_COLORS)[];

export function ColorOptions({
  value,
  onChange,
}: {
  value: string;
  onChange(color: string): void;
}) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={strings.chatEditor.color} style={styles.grid}>
      {COLOR_NAMES.map((name) => {
        const color = CHAT_COLORS[name];
        const isSelected = color === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={strings.colors[name]}
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.outline }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="check" tone="overMedia" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, paddingHorizontal: 12 },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: 26, borderWidth: sizes.outline, borderColor: 'transparent' },
  swatch: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
