import fc from 'fast-check';
import { joinSpanText, parseInline } from '..';

const listStyledTexts = (source, style) =>
  parseInline(source)
    .filter((span) => span.styles.includes(style))
    .map((span) => span.text);
const listLinks = (source) =>
  parseInline(source)
    .filter((span) => span.isLink)
    .map((span) => span.text);

it.each([
  'box 2*3*4, cron * * * * *',
  'rename tax_return_final.pdf',
  'edit __init__.py',
  'C:\\Users\\me\\*.txt &amp; <b>x</b> # h',
  'w*h*d and 2m*3m*4m',
  '(a+b)*(c+d)*(e+f)',
  'x**2 + y**2',
  'rm *.log *.tmp and src/**/*.ts, lib/**/*.js',
  '*/5 * * * * and */10 * * * *',
  'select count(*), sum(*) from t',
  "split on '*' and join on '*'",
  'def f(*args, **kwargs)',
  'card **** **** **** 1234',
  '^_^ fine ^_^ *_* -_- ok -_-',
  '[text](target) ![alt](image) > quote',
  'about ~5 or ~6',
  'https://example.org/_a_/b*c*d/~~e~~f',
])('keeps %s as typed', (source) => {
  const spans = parseInline(source);
  expect(joinSpanText(spans)).toBe(source);
  expect(spans.flatMap((span) => span.styles)).toEqual([]);
});

it.each([
  ['buy **oat** milk', 'bold', 'oat'],
  ['明天**买茶**叶', 'bold', '买茶'],
  ['明天**“买茶”**叶', 'bold', '“买茶”'],
  ['un**believ**able', 'bold', 'believ'],
  ['**Note:**text', 'bold', 'Note:'],
  ['pay **100** now', 'bold', '100'],
  ['is *still* missing', 'italic', 'still'],
  ['is _still_ missing', 'italic', 'still'],
  ['***both***', 'italic', 'both'],
  ['~~old~~ new', 'strikethrough', 'old'],
  ['run `a **b** c`', 'monospace', 'a **b** c'],
])('reads %s as %s "%s"', (source, style, expected) => {
  expect(listStyledTexts(source, style)).toEqual([expected]);
});

it.each([
  ['(see https://example.org/wiki/Tea_(drink)) ok', 'https://example.org/wiki/Tea_(drink)'],
  ["Read https://example.org/Bob's_list.", "https://example.org/Bob's_list"],
  ['https://example.org/a%20b', 'https://example.org/a%20b'],
  ['Https://example.org', 'Https://example.org'],
  ['~~https://example.org/old~~', 'https://example.org/old'],
  ['看https://example.org/a，然后', 'https://example.org/a'],
])('finds the link in %s', (source, expected) => {
  expect(listLinks(source)).toEqual([expected]);
});

it.each(['ftp://example.org', 'javascript:alert(1)', 'notes.md', '`https://example.org`'])(
  'finds no link in %s',
  (source) => {
    expect(listLinks(source)).toEqual([]);
  },
);

it('reports where each span starts in the source', () => {
  const sourceArbitrary = fc.string({
    unit: fc.constantFrom(...'*_~` ab\u2060', '**', 'https://a.org/'),
    maxLength: 16,
  });
  fc.assert(
    fc.property(sourceArbitrary, (source) =>
      parseInline(source).every((span) => source.startsWith(span.text, span.sourceStart)),
    ),
    { seed: 1, numRuns: 5000 },
  );
});
