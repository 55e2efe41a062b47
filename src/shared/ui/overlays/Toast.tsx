import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { sizes, useAppTheme } from '../../theme';
import type { Action } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const BASE_DURATION_MS = 2000;
const READING_MS_PER_CHARACTER = 60;
const ACTION_EXTRA_MS = 4000;

const useToast = create<{ toast: { message: string; action?: Action } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, action?: Action): void {
  useToast.setState({ toast: { message, action } });
}

function hideToast(): void {
  useToast.setState({ toast: null });
}

export function ToastHost() {
  const { toast } = useToast();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingMs = toast.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(
      hideToast,
      BASE_DURATION_MS + readingMs + (toast.action ? ACTION_EXTRA_MS : 0),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  // At the top, where it covers neither the composer nor a sheet.
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        !action && styles.passive,
        { top: top + sizes.header, backgroundColor: colors.primary },
      ]}
    >
      <Text variant="secondary" tone="inverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          feedback="fade"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="secondary" tone="inverse" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.chatGutter,
    right: sizes.chatGutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 16,
    borderRadius: sizes.controlRadius,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, width: '55%', paddingVertical: 16 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginStart: 'auto',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
