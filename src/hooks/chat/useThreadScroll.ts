import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useState } from 'react';

import type { ThreadMessage } from '@/lib/chat/threadMessages';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.25;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation falls behind a burst of messages, and the list then stops following.
  animateAutoScrollToBottom: false,
};

interface ThreadScroll {
  /** Undefined until the list has measured its first messages. */
  isAtEnd: boolean | undefined;
  scrollToEnd(): void;
  scrollProps: Partial<FlashListProps<ThreadMessage>>;
}

/** Opens the list at `initialMessageId`, or else at its end, and follows the user's own messages. */
export function useThreadScroll(
  listRef: RefObject<FlashListRef<ThreadMessage> | null>,
  messages: ThreadMessage[],
  initialMessageId?: string,
): ThreadScroll {
  const [isAtEnd, setIsAtEnd] = useState<boolean>();
  const initialIndex = messages.findIndex(({ id }) => id === initialMessageId);
  const scrollToEnd = useCallback(
    () => listRef.current?.scrollToEnd({ animated: false }),
    [listRef],
  );

  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.status === 'sending' ? lastMessage.id : undefined;
  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [scrollToEnd, sendingId]);

  function updatePosition(offset: number, contentHeight: number, viewportHeight: number): void {
    setIsAtEnd(contentHeight - offset - viewportHeight <= viewportHeight * END_THRESHOLD);
  }

  // A list that opens at its first message emits no scroll event.
  function measureInitialPosition(): void {
    const list = listRef.current;
    const layout = list?.getLayout(initialIndex);
    if (!list || !layout) return setIsAtEnd(true);
    updatePosition(
      layout.y,
      list.getChildContainerDimensions().height,
      list.getWindowSize().height,
    );
  }

  return {
    isAtEnd,
    scrollToEnd,
    scrollProps: {
      initialScrollIndex: initialIndex < 0 ? undefined : initialIndex,
      maintainVisibleContentPosition: SCROLL_ANCHORING,
      onLoad: measureInitialPosition,
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        updatePosition(contentOffset.y, contentSize.height, layoutMeasurement.height),
    },
  };
}
