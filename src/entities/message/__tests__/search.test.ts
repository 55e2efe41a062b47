import fc from 'fast-check';
import {
  createChat,
  createTestContext,
  searchNotes,
  sendWithFiles,
} from '../../../../test/support/testContext';
import { sendNote } from '../../../features/notes';
import { createSnippet, foldQuery } from '../../../shared/search-text';

let context;
let chatId;

beforeEach(async () => {
  context = await createTestContext();
  chatId = await createChat(context);
});

async function listHighlights(query) {
  return (await searchNotes(context, query)).map((hit) => createSnippet(hit.text, query).match);
}

it.each([
  ['Купить МОЛОКО', 'молоко', 'МОЛОКО'],
  ['明天去买茶叶', '茶叶', '茶叶'],
  ['Gartenstraße 5', 'STRASSE', 'straße'],
  ['Gartenstraße 5', 'straße', 'straße'],
  ['Gartenstraße 5', 'stras', 'straß'],
  ['κόσμος', 'ΚΟΣ', 'κόσ'],
  ['İzmir Işık', 'izmir', 'İzmir'],
  ['İzmir Işık', 'isik', 'Işık'],
  ['Đà Nẵng', 'da nang', 'Đà Nẵng'],
  ['Đà Nẵng'.normalize('NFD'), 'da nang', 'Đà Nẵng'.normalize('NFD')],
  ['مَدْرَسَة', 'مدرسة', 'مَدْرَسَة'],
  ['שָׁלוֹם', 'שלום', 'שָׁלוֹם'],
  ['Łódź', 'lodz', 'Łódź'],
  ['🍰 Crème brûlée', 'brulee', 'brûlée'],
  ['buy **oat** milk', 'oat milk', 'oat milk'],
  ['buy oat milk', '  oat   milk ', 'oat milk'],
  ['Tom’s keys', "tom's", 'Tom’s'],
  ['Shop\n[ ] Sourdough', 'DOUGH', 'dough'],
  ['say "a" OR b* NEAR(c)', '"a" or b* near(', '"a" OR b* NEAR('],
])('in %j, %j highlights %j', async (source, query, expected) => {
  await sendNote(context, chatId, source);
  expect(await listHighlights(query)).toEqual([expected]);
});

it.each([
  ['かがみ', 'かか'],
  ['パン', 'ハン'],
  ['कुल', 'कल'],
  ['milk', 'm'],
  ['abc bcd', 'abcd'],
])('in %j, %j finds nothing', async (source, query) => {
  await sendNote(context, chatId, source);
  expect(await searchNotes(context, query)).toEqual([]);
});

it.each(['50%', 'a_b'])('treats %j as literal text', async (query) => {
  for (const source of ['50% off', '500 g', 'a_b', 'axb']) await sendNote(context, chatId, source);
  expect(await listHighlights(query)).toEqual([query]);
});

it('finds a note by the name of its file', async () => {
  await sendWithFiles(context, chatId, '', ['CAFÉ-receipt.pdf']);
  expect(await listHighlights('cafe')).toEqual(['CAFÉ']);
});

it('returns the newest 200 matches', async () => {
  for (let index = 0; index < 205; index += 1) await sendNote(context, chatId, `milk ${index}`);
  const hits = await searchNotes(context, 'milk');
  expect([hits.length, hits[0].text, hits.at(-1).text]).toEqual([200, 'milk 204', 'milk 5']);
});

it('starts a snippet at a word shortly before the match', () => {
  expect(createSnippet(`${'filler '.repeat(500)}the cafeteria`, 'cafe')).toEqual({
    before: '…filler filler the ',
    match: 'cafe',
    after: 'teria',
  });
});

it('finds a note by its own text, whatever characters it has', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', maxLength: 1 }),
          fc.constantFrom(...'\0"\'%\\:^-('),
        ),
      }),
      async (middle) => {
        const source = `a${middle}z`;
        const messageId = await sendNote(context, chatId, source);
        const [hit] = await searchNotes(context, source);
        expect(hit.messageId).toBe(messageId);
        expect(foldQuery(createSnippet(hit.text, source).match)).toBe(foldQuery(source));
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
