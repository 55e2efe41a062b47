import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { sizes, useAppTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { OutlinedBox } from '../OutlinedBox';

interface PopupProps extends PropsWithChildren {
  label: string;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** An outlined box over a scrim. */
export function Popup({ label, onDismiss, style, children }: PopupProps) {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FadeIn
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[
        styles.scrim,
        { backgroundColor: colors.backdrop, paddingTop: top + 12, paddingBottom: bottom + 12 },
      ]}
    >
      <OutlinedBox style={[styles.box, style]}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.scrollView}
        >
          {children}
        </ScrollView>
      </OutlinedBox>
      {onDismiss && (
        <Pressable
          role="button"
          aria-label={strings.common.close}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
  },
  scrollView: { flexGrow: 0 },
  // Above the scrim's button, which comes last so that a screen reader starts at the content.
  box: { zIndex: 1, width: '100%', maxWidth: 380 },
});
