import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useTimeFormat } from '../../shared/context';
import { formatDayHeading } from '../../shared/lib';
import { sizes } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { Bubble, type BubbleProps } from './bubble/Bubble';
import { SwipeToReply } from './SwipeToReply';

interface MessageRowProps extends BubbleProps {
  startsDay: boolean;
  /** Set on the target of a pending jump. */
  onReadyForJump?(row: View): void;
}

function DayHeading({ time }: { time: number }) {
  const label = formatDayHeading(time, useTimeFormat().today);
  return (
    <View style={styles.dayHeading}>
      <Text aria-hidden variant="caption" tone="muted">
        ──
      </Text>
      <Text role="heading" variant="caption" tone="muted">
        {label}
      </Text>
      <Text aria-hidden variant="caption" tone="muted">
        ──
      </Text>
    </View>
  );
}

/** Each read of the window creates new message objects, so messages are compared by value. */
function arePropsEqual(previous: MessageRowProps, next: MessageRowProps): boolean {
  return shallow(previous, { ...next, message: replaceEqualDeep(previous.message, next.message) });
}

export const MessageRow = memo(function MessageRow({
  startsDay,
  onReadyForJump,
  ...bubbleProps
}: MessageRowProps) {
  const { message } = bubbleProps;
  const rowRef = useRef<View>(null);

  useEffect(() => {
    if (rowRef.current) onReadyForJump?.(rowRef.current);
  }, [onReadyForJump]);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      {startsDay && <DayHeading time={message.createdAt} />}
      <SwipeToReply messageId={message.id}>
        <Bubble {...bubbleProps} />
      </SwipeToReply>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.chatGutter, paddingVertical: 3 },
  dayHeading: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
