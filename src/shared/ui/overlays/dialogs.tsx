import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { ProgressListener } from '../../ports';
import { strings } from '../../strings';
import { sizes } from '../../theme';
import { Button, type Action } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { useIsSlow } from '../useIsSlow';
import { showOverlay } from './overlayStack';
import { Popup } from './Popup';

interface DialogOptions {
  title: string;
  body: string;
  dismissLabel?: string;
  action?: Action;
}

export function showDialog({
  title,
  body,
  dismissLabel = strings.common.ok,
  action,
}: DialogOptions): void {
  showOverlay((close) => (
    <Popup label={title} onDismiss={close}>
      <View style={styles.content}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text>{body}</Text>
        <View style={styles.buttons}>
          <Button label={dismissLabel} onPress={close} style={styles.button} />
          {action && (
            <Button
              {...action}
              onPress={() => {
                close();
                action.onPress();
              }}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </Popup>
  ));
}

export function confirmDeletion(title: string, body: string, onConfirm: () => void): void {
  const action = { label: strings.common.delete, isDestructive: true, onPress: onConfirm };
  showDialog({ title, body, dismissLabel: strings.common.cancel, action });
}

function ProgressDialog({ label, progress }: { label: string; progress: StoreApi<number | null> }) {
  const fraction = useStore(progress);
  if (!useIsSlow()) return null;
  return (
    <Popup label={label}>
      <View style={styles.content}>
        <Text variant="strong">{label}</Text>
        {fraction !== null && <ProgressBar label={label} fraction={fraction} />}
      </View>
    </Popup>
  );
}

/** Blocks the screens while `task` runs, and shows its progress if it takes a while. */
export async function runWithProgress<Result>(
  label: string,
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const progress = createStore<number | null>(() => null);
  const close = showOverlay(() => <ProgressDialog label={label} progress={progress} />, {
    isDismissible: false,
  });
  try {
    return await task((fraction) => progress.setState(fraction));
  } finally {
    close();
  }
}

const styles = StyleSheet.create({
  content: { padding: sizes.gutter, gap: 16 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
