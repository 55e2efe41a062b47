import type { SqlExecutor } from '../../shared/db';
import { foldQuery, foldText } from '../../shared/search-text';
import { formatShownText, type ParsedLine } from './content';
import type { StoredMessage } from './types';

// FTS5's trigram tokenizer cannot match two characters, which is a whole word in Chinese. So the
// index holds each note's 2- and 3-grams as tokens, and instr() confirms every candidate.

export const MAX_SEARCH_RESULTS = 200;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_TOKENS = 16;
const PRIVATE_USE_START = 0xe000;

export interface SearchHit {
  messageId: string;
  chatId: string;
  createdAt: number;
  /** The note's shown text and file names. */
  text: string;
}

/** The `ascii` tokenizer splits at ASCII punctuation and spaces, and keeps everything above. */
function encodeSeparators(text: string): string {
  return text.replace(/[^a-z0-9\u0080-\uFFFF]/g, (separator) =>
    String.fromCharCode(PRIVATE_USE_START + separator.charCodeAt(0)),
  );
}

function listNgrams(foldedText: string, size: number): string[] {
  const characters = [...encodeSeparators(foldedText)];
  const ngrams = new Set<string>();
  for (let index = 0; index + size <= characters.length; index += 1) {
    ngrams.add(characters.slice(index, index + size).join(''));
  }
  return [...ngrams];
}

function getChatToken(chatId: string): string {
  return encodeSeparators(`chat${chatId}`);
}

/** Replaces the messages' search entries. A soft-deleted message gets none. */
export async function indexMessages(
  sql: SqlExecutor,
  parsedMessages: { message: StoredMessage; lines: ParsedLine[] }[],
): Promise<void> {
  const entries = parsedMessages
    .filter(({ message }) => !message.deleted)
    .map(({ message, lines }) => {
      const fileNames = message.attachments.map((attachment) => attachment.fileName);
      const shown = [formatShownText(lines), ...fileNames].join('\n').trim();
      const folded = foldText(shown);
      const tokens = [
        getChatToken(message.chatId),
        ...listNgrams(folded, 2),
        ...listNgrams(folded, 3),
      ];
      return { sortKey: message.sortKey, shown, folded, tokens: tokens.join(' ') };
    });
  const entriesJson = JSON.stringify(entries);

  await sql.execute('DELETE FROM search_texts WHERE sort_key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(parsedMessages.map(({ message }) => message.sortKey)),
  ]);
  await sql.execute(
    `INSERT INTO search_texts (sort_key, folded, shown)
     SELECT value ->> 'sortKey', value ->> 'folded', value ->> 'shown' FROM json_each(?)`,
    [entriesJson],
  );
  await sql.execute(
    `INSERT INTO search_index (rowid, tokens)
     SELECT value ->> 'sortKey', value ->> 'tokens' FROM json_each(?)`,
    [entriesJson],
  );
}

export function isSearchableQuery(query: string): boolean {
  return [...foldQuery(query)].length >= MIN_QUERY_LENGTH;
}

/** Newest first. A `chatId` of null searches all chats. */
export async function findSearchHits(
  sql: SqlExecutor,
  query: string,
  chatId: string | null,
): Promise<SearchHit[]> {
  if (!isSearchableQuery(query)) return [];
  const folded = foldQuery(query);
  const tokens = listNgrams(folded, Math.min([...folded].length, 3)).slice(0, MAX_QUERY_TOKENS);
  if (chatId !== null) tokens.push(getChatToken(chatId));

  return sql.selectAll(
    `SELECT id AS messageId, chat_id AS chatId, created_at AS createdAt, shown AS text
     FROM search_index
     CROSS JOIN search_texts ON search_texts.sort_key = search_index.rowid
     CROSS JOIN messages ON messages.sort_key = search_index.rowid
     WHERE search_index MATCH ? AND instr(folded, ?) > 0
     ORDER BY search_index.rowid DESC LIMIT ${MAX_SEARCH_RESULTS}`,
    [tokens.map((token) => `"${token}"`).join(' '), folded],
  );
}
