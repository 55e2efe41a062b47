import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { sizes, useAppTheme } from '../theme';

interface OutlinedBoxProps extends ViewProps {
  isSunk?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The outline and solid offset shadow that dialogs, menus and main buttons share. */
export function OutlinedBox({
  isSunk = false,
  style,
  contentStyle,
  children,
  ...props
}: OutlinedBoxProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, style]} {...props}>
      <View style={[styles.shadow, { backgroundColor: colors.outline }]} />
      <View
        style={[
          styles.face,
          { backgroundColor: colors.background, borderColor: colors.outline },
          isSunk && styles.sunk,
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, paddingRight: sizes.shadowOffset, paddingBottom: sizes.shadowOffset },
  shadow: {
    position: 'absolute',
    top: sizes.shadowOffset,
    left: sizes.shadowOffset,
    right: 0,
    bottom: 0,
    borderRadius: sizes.controlRadius,
  },
  face: {
    flexShrink: 1,
    borderWidth: sizes.outline,
    borderRadius: sizes.controlRadius,
    overflow: 'hidden',
  },
  sunk: { transform: [{ translateX: sizes.shadowOffset }, { translateY: sizes.shadowOffset }] },
});
