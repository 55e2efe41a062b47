import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../theme';

export function Screen({ children }: PropsWithChildren) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, padding, { backgroundColor: colors.background }]}>{children}</View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
