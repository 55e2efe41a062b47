import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { setItemDone } from '../../../features/notes';
import { useAppContext } from '../../../shared/context';
import { isRightToLeft } from '../../../shared/lib';
import { strings } from '../../../shared/strings';
import { Icon, showFailure, Touchable } from '../../../shared/ui';
import { useNoteHandlers } from '../noteHandlers';
import { FormattedText } from './FormattedText';

interface ChecklistRowProps {
  messageId: string;
  itemId: string;
  source: string;
  isStoredDone: boolean;
  isDisabled: boolean;
}

export const ChecklistRow = memo(function ChecklistRow({
  messageId,
  itemId,
  source,
  isStoredDone,
  isDisabled,
}: ChecklistRowProps) {
  const context = useAppContext();
  const handlers = useNoteHandlers();
  // The latest tap is shown until it has been saved and read back, or has failed.
  const [tap, setTap] = useState<{ isDone: boolean; isSaved: boolean } | null>(null);
  if (tap?.isSaved && tap.isDone === isStoredDone) setTap(null);
  const isDone = tap?.isDone ?? isStoredDone;

  function toggleItem() {
    const newTap = { isDone: !isDone, isSaved: false };
    setTap(newTap);
    context.system.triggerHaptic();
    setItemDone(context, messageId, itemId, newTap.isDone).then(
      () => setTap((latest) => (latest === newTap ? { ...newTap, isSaved: true } : latest)),
      (error: unknown) => {
        setTap((latest) => (latest === newTap ? null : latest));
        showFailure(context, error, strings.notes.tickFailed);
      },
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      disabled={isDisabled}
      onPress={toggleItem}
      onLongPress={() => handlers.showActions(messageId)}
      style={[styles.row, isRightToLeft(source) && styles.reversed]}
    >
      <Icon name={isDone ? 'checkboxOn' : 'checkboxOff'} />
      <FormattedText messageId={messageId} source={source} isDone={isDone} style={styles.text} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    minWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -12,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
