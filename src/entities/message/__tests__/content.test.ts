import fc from 'fast-check';
import { describeMessage, formatPlainText, formatSource, normalizeSource, parseSource } from '..';

it('reads every common way to type a checklist item', () => {
  const { items } = parseSource('[ ] a\n- [ ] b\n[] c\n[x] d\n* [X] e');
  expect(items.map(({ text, done }) => [text, done])).toEqual([
    ['a', false],
    ['b', false],
    ['c', false],
    ['d', true],
    ['e', true],
  ]);
});

it('drops the empty item that Enter leaves at the end of a list', () => {
  expect(formatSource(parseSource('[ ] a\r\n[ ] '))).toBe('[ ] a');
});

it('copies as plain text, with checkboxes and the text around them in order', () => {
  expect(formatPlainText(parseSource('**Shop**\n- [X] *eggs*\nthen\n[] tea\nend'))).toBe(
    'Shop\n[x] eggs\nthen\n[ ] tea\nend',
  );
});

it.each([
  '* * * * * backup.sh',
  'https://example.org/a%20b',
  '  if (a) {\n    b();\n  }',
  'list =\n[]',
  '[x]',
])('copies %j unchanged', (source) => {
  expect(formatPlainText(parseSource(source))).toBe(source);
});

it('accepts 10,000 characters as people see them', () => {
  expect(parseSource('👍🏽'.repeat(10_000)).body).toHaveLength(40_000);
});

it('counts checklist text towards the limit', () => {
  expect(() => parseSource(`${'a'.repeat(6000)}\n[ ] ${'b'.repeat(4001)}`)).toThrow('10,000');
});

it('gives the editor back a source that saves without change', () => {
  const sourceArbitrary = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '\r\n', '[ ] ', '[x]', '[] ', '- ', '*'),
    maxLength: 14,
  });
  fc.assert(
    fc.property(sourceArbitrary, (source) => {
      const editorText = formatSource(parseSource(source));
      expect(editorText).toBe(normalizeSource(source));
      expect(formatSource(parseSource(editorText))).toBe(editorText);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

it.each([
  ['**Saturday** market\n[ ] tea', [], 'Saturday market'],
  ['[ ] tea\n[x] rice', [], 'tea, rice'],
  ['', [{ kind: 'image' }], 'Photo'],
  ['', [{ kind: 'image' }, { kind: 'image' }], '2 photos'],
  ['', [{ kind: 'image' }, { kind: 'file' }], '2 attachments'],
  ['', [{ kind: 'file', fileName: 'pass.pdf' }], 'pass.pdf'],
  ['', [{ kind: 'audio', waveform: '09', durationMs: 12_000 }], 'Voice note 0:12'],
])('describes %j with %j as "%s"', (source, attachments, expected) => {
  const message = {
    ...parseSource(source),
    attachments: attachments.map((attachment) => ({ waveform: null, ...attachment })),
  };
  expect(describeMessage(message)).toBe(expected);
});
