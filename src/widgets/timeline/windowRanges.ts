import { NEWEST_KEY, type MessageWindow, type WindowRange } from '../../entities/message';

const PAGES_PER_WINDOW = 6;
const MIN_PAGE_SIZE = 10;
/** A one-line bubble. One page must overfill the list, or it could not scroll to load more. */
const MIN_ROW_HEIGHT = 64;

export function getPageSize(screenHeight: number): number {
  return Math.max(MIN_PAGE_SIZE, Math.ceil(screenHeight / MIN_ROW_HEIGHT));
}

export function getMaxWindowSize(pageSize: number): number {
  return PAGES_PER_WINDOW * pageSize;
}

export function getNewestRange(pageSize: number): WindowRange {
  return { pivotKey: NEWEST_KEY, olderCount: pageSize, newerCount: 0 };
}

export function isNewestRange(range: WindowRange): boolean {
  return range.pivotKey === NEWEST_KEY;
}

export function getRangeAround(sortKey: number, pageSize: number): WindowRange {
  return { pivotKey: sortKey, olderCount: pageSize, newerCount: pageSize };
}

/** Adds a page at one end and drops what exceeds the limit at the other. Null at the chat's end. */
export function getShiftedRange(
  messageWindow: MessageWindow,
  direction: 'older' | 'newer',
  pageSize: number,
): WindowRange | null {
  const keptCount = Math.min(messageWindow.messages.length, getMaxWindowSize(pageSize) - pageSize);
  const newest = messageWindow.messages[0];
  const oldest = messageWindow.messages.at(-1);
  if (direction === 'older' && oldest && messageWindow.precedingCreatedAt !== null) {
    return { pivotKey: oldest.sortKey - 1, olderCount: pageSize, newerCount: keptCount };
  }
  if (direction === 'newer' && newest && messageWindow.hasNewer) {
    return { pivotKey: newest.sortKey, olderCount: keptCount, newerCount: pageSize };
  }
  return null;
}
