import type { SqlExecutor } from '../../shared/db';
import { foldQuery, foldText } from '../../shared/search-text';
import { formatShownText, type ParsedLine } from './content';
import type { StoredMessage } from './types';

// FTS5's trigram tokenizer cannot match two characters, which is a whole word in Chinese. So the
// index holds each note's 2-, 3- and 4-grams as tokens, and instr() confirms a longer query.

export const MAX_SEARCH_RESULTS = 200;
const NGRAM_SIZES = [2, 3, 4];
const MIN_QUERY_LENGTH = Math.min(...NGRAM_SIZES);
const MAX_NGRAM_SIZE = Math.max(...NGRAM_SIZES);
const MAX_QUERY_TOKENS = 12;
/** Maps ASCII to its full-width forms, which folded text never contains. */
const FULL_WIDTH_OFFSET = 0xfee0;

export interface ParsedMessage {
  message: StoredMessage;
  lines: ParsedLine[];
}

export interface SearchHit {
  messageId: string;
  chatId: string;
  createdAt: number;
  /** The note's shown text and file names. */
  text: string;
}

type StoredHit = [messageId: string, chatId: string, createdAt: number, text: string];

/** The `ascii` tokenizer splits at ASCII punctuation and spaces, and keeps everything above. */
function encodeSeparators(text: string): string {
  return text.replace(/[^a-z0-9\u0080-\uFFFF]/g, (separator) =>
    String.fromCharCode(FULL_WIDTH_OFFSET + separator.charCodeAt(0)),
  );
}

function listNgrams(foldedText: string, size: number): string[] {
  const characters = [...encodeSeparators(foldedText)];
  const ngrams: string[] = [];
  for (let index = 0; index + size <= characters.length; index += 1) {
    let ngram = '';
    for (let offset = 0; offset < size; offset += 1) ngram += characters[index + offset];
    ngrams.push(ngram);
  }
  return ngrams;
}

function getChatToken(chatId: string): string {
  return encodeSeparators(`chat${chatId}`);
}

function createSearchEntry({ message, lines }: ParsedMessage) {
  const { id, chatId, createdAt, sortKey, attachments } = message;
  const text = [formatShownText(lines), ...attachments.map(({ fileName }) => fileName)]
    .join('\n')
    .trim();
  const hit: StoredHit = [id, chatId, createdAt, text];
  const folded = foldText(text);
  const tokens = [getChatToken(chatId), ...NGRAM_SIZES.flatMap((size) => listNgrams(folded, size))];
  return { sortKey, hit, folded, tokens: tokens.join(' ') };
}

/** A soft-deleted message gets no entry. */
export async function insertSearchEntries(
  sql: SqlExecutor,
  parsedMessages: ParsedMessage[],
): Promise<void> {
  const entries = parsedMessages.filter(({ message }) => !message.deleted).map(createSearchEntry);
  await sql.execute(
    `INSERT INTO search_texts (sort_key, folded, hit)
     SELECT value ->> 'sortKey', value ->> 'folded', value ->> 'hit' FROM json_each(?)`,
    [JSON.stringify(entries.map(({ sortKey, folded, hit }) => ({ sortKey, folded, hit })))],
  );
  await sql.execute(
    `INSERT INTO search_index (rowid, tokens)
     SELECT value ->> 'sortKey', value ->> 'tokens' FROM json_each(?)`,
    [JSON.stringify(entries.map(({ sortKey, tokens }) => ({ sortKey, tokens })))],
  );
}

export function deleteSearchEntry(sql: SqlExecutor, sortKey: number): Promise<void> {
  return sql.execute('DELETE FROM search_texts WHERE sort_key = ?', [sortKey]);
}

/** Neighbouring n-grams match nearly the same notes, so every second one is enough. */
function listQueryTokens(foldedQuery: string): string[] {
  const ngrams = listNgrams(foldedQuery, Math.min([...foldedQuery].length, MAX_NGRAM_SIZE));
  return ngrams
    .filter((_, index) => index % 2 === 0 || index === ngrams.length - 1)
    .slice(0, MAX_QUERY_TOKENS);
}

function convertStoredHit([messageId, chatId, createdAt, text]: StoredHit): SearchHit {
  return { messageId, chatId, createdAt, text };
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
  const isOneNgram = folded.length <= MAX_NGRAM_SIZE;
  const tokens = listQueryTokens(folded);
  if (chatId !== null) tokens.push(getChatToken(chatId));

  // One JSON value crosses the driver faster than 200 rows.
  const row = await sql.selectOne<{ json: string | null }>(
    `SELECT group_concat(hit) AS json FROM (
       SELECT hit FROM search_index
       CROSS JOIN search_texts ON search_texts.sort_key = search_index.rowid
       WHERE search_index MATCH ? AND (? OR instr(folded, ?) > 0)
       ORDER BY search_index.rowid DESC LIMIT ${MAX_SEARCH_RESULTS}
     )`,
    [tokens.map((token) => `"${token}"`).join(' '), Number(isOneNgram), folded],
  );
  return (JSON.parse(`[${row?.json ?? ''}]`) as StoredHit[]).map(convertStoredHit);
}
