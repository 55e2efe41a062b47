export type ListKind = 'bullet' | 'checklist';

export interface ListLine {
  /** Null for a line that is not a list item. */
  kind: ListKind | null;
  /** The marker as typed, with its indentation and trailing space. */
  prefix: string;
  text: string;
  done: boolean;
}

const CHECKLIST_PREFIX = /^\s*(?:[-*•]\s+)?(?:\[[\sxX]?\]\s+|\[ \]$)/;
// The lookahead keeps "* * * * *" and "- - -" as text.
const BULLET_PREFIX = /^\s*[-*•] (?![-*](?:[\s/]|$))/;

export function parseListLine(line: string): ListLine {
  const checklistMatch = CHECKLIST_PREFIX.exec(line);
  if (checklistMatch) {
    const [prefix] = checklistMatch;
    return { kind: 'checklist', prefix, text: line.slice(prefix.length), done: /x/i.test(prefix) };
  }
  const prefix = BULLET_PREFIX.exec(line)?.[0] ?? '';
  return { kind: prefix ? 'bullet' : null, prefix, text: line.slice(prefix.length), done: false };
}

export function formatChecklistPrefix(done: boolean): string {
  return done ? '[x] ' : '[ ] ';
}
