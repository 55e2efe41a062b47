const COMMON_WORDS =
  'the to and for of a in on with call buy check send meeting milk book ask pay plan idea after before tomorrow week home work bread list new review order pick up about from time'.split(
    ' ',
  );
const VOCABULARY_SIZE = 30_000;
const SYLLABLE_SETS = [
  'ba be bi bo ca ce co da de di do fa fe fi ga go ha he la le li lo ma me mi mo na ne no pa pe po ra re ri ro sa se si so ta te ti to va ve wa ing er ion st th ch sh ou ly ment é'.split(
    ' ',
  ),
  'ка ко ла ло ми мо на но ра ро со ст та то ве ди пр ни'.split(' '),
  [...'明天去买茶叶会议家工作书水电话朋友学校城市'],
];

export type TextGenerator = ReturnType<typeof createTextGenerator>;

/** Seeded pseudo-words in three scripts, with the Zipf-like frequencies of real text. */
export function createTextGenerator(seed: number) {
  let state = seed;

  /** Park-Miller generator: returns a number from 0 to 1. */
  function getRandom(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }

  const getInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));

  function inventWord(): string {
    const syllables = SYLLABLE_SETS[getRandom() < 0.85 ? 0 : getInteger(1, 2)] ?? [];
    return Array.from(
      { length: getInteger(2, 4) },
      () => syllables[getInteger(0, syllables.length - 1)],
    ).join('');
  }

  const vocabulary = [...COMMON_WORDS, ...Array.from({ length: VOCABULARY_SIZE }, inventWord)];
  const pickWord = () => vocabulary[Math.floor(vocabulary.length ** getRandom()) - 1] ?? '';
  const createPhrase = (minWords: number, maxWords: number) =>
    Array.from({ length: getInteger(minWords, maxWords) }, pickWord).join(' ');

  return { vocabulary, getRandom, getInteger, createPhrase };
}

export function createNoteSource({ getRandom, getInteger, createPhrase }: TextGenerator): string {
  const kind = getRandom();
  if (kind < 0.12) {
    const items = Array.from(
      { length: getInteger(2, 7) },
      () => `[${getRandom() < 0.4 ? 'x' : ' '}] ${createPhrase(1, 3)}`,
    );
    return [createPhrase(1, 3), ...items].join('\n');
  }
  if (kind < 0.2) return `${createPhrase(1, 5)} **${createPhrase(1, 2)}** ${createPhrase(1, 6)}`;
  if (kind < 0.24) return `${createPhrase(1, 5)} https://example.org/page/${getInteger(1, 1e6)}`;
  if (kind < 0.29) return `${createPhrase(20, 60)}.\n\n${createPhrase(20, 60)}.`;
  return createPhrase(2, 16);
}
