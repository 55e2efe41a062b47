import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type View,
} from 'react-native';
import type { Message, MessageWindow } from '../../entities/message';
import { isSameDay } from '../../shared/lib';
import type { JumpRequest } from '../../shared/navigation';
import { durations } from '../../shared/theme';
import { MessageRow } from './MessageRow';

const AT_REST_OFFSET = 4;
const SCROLLED_AWAY_OFFSET = 240;
const MAINTAIN_POSITION = { minIndexForVisible: 0 };

export interface MessageListHandle {
  scrollToNewest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  messageWindow: MessageWindow;
  maxRowCount: number;
  chatColor: string;
  editedMessageId: string | null;
  pendingJump: JumpRequest | null;
  onJumpDone(): void;
  onNearEnd(end: 'older' | 'newer'): void;
  onScrolledAwayChange(isScrolledAway: boolean): void;
}

function getContentView(list: FlatList<Message>): View {
  // React Native's type definitions omit this public ScrollView method.
  return (list.getScrollResponder() as unknown as { getInnerViewRef(): View }).getInnerViewRef();
}

/**
 * Mounts the whole window, which is bounded, instead of virtualising it. Every row then has a real
 * height, so a jump lands exactly and paging needs no estimates.
 */
export const MessageList = memo(function MessageList({
  ref,
  messageWindow,
  maxRowCount,
  chatColor,
  editedMessageId,
  pendingJump,
  onJumpDone,
  onNearEnd,
  onScrolledAwayChange,
}: MessageListProps) {
  const { messages, precedingCreatedAt } = messageWindow;
  const screenHeight = useWindowDimensions().height;
  const listRef = useRef<FlatList<Message>>(null);

  const [viewportHeight, setViewportHeight] = useState(0);
  // A list mounted for a jump stays invisible until it has scrolled to its target.
  const [isPositioned, setIsPositioned] = useState(pendingJump === null);
  const [highlight, setHighlight] = useState<JumpRequest | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    }),
    [],
  );

  useEffect(() => {
    if (!highlight) return;
    const timer = setTimeout(() => setHighlight(null), durations.highlight + durations.medium);
    return () => clearTimeout(timer);
  }, [highlight]);

  const scrollToRow = useCallback(
    (row: View) => {
      if (!listRef.current) return;
      row.measureLayout(getContentView(listRef.current), (_x, rowOffset, _width, rowHeight) => {
        // Centres the row, or shows its top when it is taller than the list.
        const gapAbove = Math.max((viewportHeight - rowHeight) / 2, 0);
        const offset = Math.max(rowOffset + rowHeight + gapAbove - viewportHeight, 0);
        listRef.current?.scrollToOffset({ offset, animated: false });
        setIsPositioned(true);
        setHighlight(pendingJump);
        onJumpDone();
      });
    },
    [viewportHeight, pendingJump, onJumpDone],
  );

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceToNewest = contentOffset.y;
    const distanceToOldest = contentSize.height - layoutMeasurement.height - distanceToNewest;
    onScrolledAwayChange(distanceToNewest > SCROLLED_AWAY_OFFSET);
    if (messageWindow.hasNewer && distanceToNewest < screenHeight) onNearEnd('newer');
    else if (distanceToNewest > AT_REST_OFFSET && distanceToOldest < screenHeight) {
      onNearEnd('older');
    }
  }

  function renderRow({ item, index }: { item: Message; index: number }) {
    const previousCreatedAt = messages[index + 1]?.createdAt ?? precedingCreatedAt;
    const isJumpTarget = item.id === pendingJump?.messageId && viewportHeight > 0;
    return (
      <MessageRow
        message={item}
        chatColor={chatColor}
        startsDay={previousCreatedAt === null || !isSameDay(previousCreatedAt, item.createdAt)}
        isBeingEdited={item.id === editedMessageId}
        highlight={item.id === highlight?.messageId ? highlight : null}
        onReadyForJump={isJumpTarget ? scrollToRow : undefined}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="timeline"

      inverted
      data={messages}
      renderItem={renderRow}
      initialNumToRender={maxRowCount}
      removeClippedSubviews={false}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}

      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={!isPositioned && styles.hidden}
    />
  );
});

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
