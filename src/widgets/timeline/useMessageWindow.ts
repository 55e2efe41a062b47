import { keepPreviousData, replaceEqualDeep, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { readMessageWindow, requireMessage, type WindowRange } from '../../entities/message';
import { queryKeys, useAppContext } from '../../shared/context';
import type { JumpRequest } from '../../shared/navigation';
import { showFailure } from '../../shared/ui';
import { getNewestRange, getRangeAround, getShiftedRange } from './windowRanges';

interface WindowRequest {
  range: WindowRange;
  /** Increments when the new range shares no rows with the old one, which remounts the list. */
  generation: number;
}

/** Keeps a bounded, contiguous run of the chat's messages loaded, and moves it on request. */
export function useMessageWindow(
  chatId: string,
  pageSize: number,
  jumpRequest: JumpRequest | undefined,
) {
  const context = useAppContext();
  const { database } = context;
  const [request, setRequest] = useState<WindowRequest | null>(
    jumpRequest ? null : { range: getNewestRange(pageSize), generation: 0 },
  );
  const [pendingJump, setPendingJump] = useState<JumpRequest | null>(null);

  const query = useQuery({
    queryKey: [...queryKeys.timeline(chatId), request],
    queryFn: request
      ? async () => ({
          ...request,
          ...(await database.read((sql) => readMessageWindow(sql, chatId, request.range))),
        })
      : skipToken,
    placeholderData: keepPreviousData,
    // Rows shift position between reads, so each row compares its own message instead.
    structuralSharing: false,
  });
  const messageWindow = query.data;

  const requestRange = useCallback((range: WindowRange, isDisjoint: boolean) => {
    setRequest((current) =>
      replaceEqualDeep(current, {
        range,
        generation: (current?.generation ?? 0) + Number(isDisjoint),
      }),
    );
  }, []);

  const canLoadPage = !query.isPlaceholderData && !pendingJump;
  const loadPage = useCallback(
    (direction: 'older' | 'newer') => {
      const range =
        canLoadPage && messageWindow && getShiftedRange(messageWindow, direction, pageSize);
      if (range) requestRange(range, false);
    },
    [canLoadPage, messageWindow, pageSize, requestRange],
  );

  const prepareJump = useEffectEvent((jump: JumpRequest) => {
    database
      .read((sql) => requireMessage(sql, jump.messageId))
      .then((target) => {
        const isLoaded =
          !query.isPlaceholderData && messageWindow?.messages.some(({ id }) => id === target.id);
        if (!isLoaded) requestRange(getRangeAround(target.sortKey, pageSize), true);
        setPendingJump(jump);
      })
      .catch((error: unknown) => {
        showFailure(context, error);
        if (!request) requestRange(getNewestRange(pageSize), true);
      });
  });
  useEffect(() => {
    if (jumpRequest) prepareJump(jumpRequest);
  }, [jumpRequest]);

  return {
    query,
    /** A jump whose target is loaded or loading, and has not been scrolled to yet. */
    pendingJump,
    setPendingJump,
    loadNewest: () => requestRange(getNewestRange(pageSize), messageWindow?.hasNewer ?? false),
    loadPage,
  };
}
