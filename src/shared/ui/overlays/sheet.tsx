import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { durations, sizes, useAppTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { Text } from '../Text';
import { showOverlay } from './overlayStack';

const ANIMATION_CONFIG = { duration: durations.medium };

function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { colors } = useAppTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <FadeIn
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        role="button"
        aria-label={strings.common.close}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        topInset={top + 12}
        animationConfigs={ANIMATION_CONFIG}
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.outline }]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingBottom: bottom + sizes.gutter,
            paddingLeft: left,
            paddingRight: right,
          }}
        >
          <Text role="heading" variant="display" style={styles.title}>
            {title}
          </Text>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </FadeIn>
  );
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.onSurfaceVariant }]} />;
}

export function showSheet(title: string, renderContent: (close: () => void) => ReactNode): void {
  Keyboard.dismiss();
  showOverlay((close) => (
    <Sheet title={title} onClose={close}>
      {renderContent(close)}
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: { borderTopWidth: sizes.outline, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: 12 },
  title: { marginHorizontal: sizes.gutter, marginBottom: 12 },
});
