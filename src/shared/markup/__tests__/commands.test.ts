import fc from 'fast-check';
import {
  adjustLineBreak,
  joinAtCaret,
  joinSpanText,
  parseInline,
  removeEmptyMarkerPairs,
  toggleList,
  toggleStyle,
} from '..';

const STYLES = ['bold', 'italic', 'strikethrough', 'monospace'];

function selectText(text, selectedText = text) {
  const start = text.indexOf(selectedText);
  return { text, selection: { start, end: start + selectedText.length } };
}

function typeText(state, typedText) {
  const typed = joinAtCaret(
    state.text.slice(0, state.selection.start) + typedText,
    state.text.slice(state.selection.end),
  );
  return adjustLineBreak(state, typed.text) ?? typed;
}

function renderText(source, style) {
  const lines = source.split('\n').map(parseInline);
  return {
    shown: lines.map(joinSpanText).join('\n'),
    styled: lines
      .map((spans) => joinSpanText(spans.filter((span) => span.styles.includes(style))))
      .join('\n'),
  };
}

describe.each(STYLES)('toggling %s', (style) => {
  it.each([
    ['half a word', 'unbelievable', 'believ', 'believ'],
    ['a selection with a trailing space', 'buy oat milk', 'oat ', 'oat'],
    ['two lines', 'one\ntwo', 'one\ntwo', 'one\ntwo'],
    ['digits inside a word', 'room12b', '12', '12'],
    ['text that ends in punctuation', 'wait!now', 'wait!', 'wait!'],
    ['arithmetic', 'box 2*3*4', '2*3*4', '2*3*4'],
    ['a link', 'see https://example.org/a', 'https://example.org/a', 'https://example.org/a'],
  ])('styles %s and leaves no markers', (_name, text, selectedText, styled) => {
    expect(renderText(toggleStyle(selectText(text, selectedText), style).text, style)).toEqual({
      shown: text,
      styled,
    });
  });

  it('restores the text and selection when pressed again', () => {
    const state = selectText('buy oat milk', 'oat');
    expect(toggleStyle(toggleStyle(state, style), style)).toEqual(state);
  });

  it('styles what is typed between two presses at the caret', () => {
    const state = typeText(
      toggleStyle(typeText(toggleStyle(joinAtCaret('buy ', ''), style), 'oat '), style),
      'milk',
    );
    expect(renderText(state.text, style)).toEqual({ shown: 'buy oat milk', styled: 'oat ' });
  });

  it('leaves nothing when pressed twice at the caret', () => {
    expect(toggleStyle(toggleStyle(joinAtCaret('a', ''), style), style).text).toBe('a');
  });

  it('leaves a pair that is removed at send when nothing is typed into it', () => {
    expect(removeEmptyMarkerPairs(toggleStyle(joinAtCaret('a', ''), style).text)).toBe('a');
  });
});

it('writes plain Markdown for a whole word', () => {
  expect(toggleStyle(selectText('buy oat milk', 'oat'), 'bold').text).toBe('buy **oat** milk');
});

it('keeps list markers outside the style', () => {
  expect(toggleStyle(selectText('[ ] tea\n- rice'), 'bold').text).toBe('[ ] **tea**\n- **rice**');
});

it('never changes the shown text, whatever is toggled', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'ab1 .!(茶\n'),
    minLength: 1,
    maxLength: 14,
  });
  const togglesArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...STYLES), fc.nat(20), fc.integer({ min: 1, max: 12 })),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(textArbitrary, togglesArbitrary, (original, toggles) => {
      let text = original;
      for (const [style, start, length] of toggles) {
        text = toggleStyle({ text, selection: { start, end: start + length } }, style).text;
      }
      expect(renderText(text, 'bold').shown).toBe(original);
    }),
    { seed: 2, numRuns: 2000 },
  );
});

describe('lists', () => {
  it('makes two items of pasted lines with a blank one between', () => {
    expect(toggleList(selectText('rice\r\n\r\nsalt\n'), 'checklist').text).toBe(
      '[ ] rice\n[ ] salt\n',
    );
  });

  it('starts an item in an empty field', () => {
    expect(toggleList(joinAtCaret('', ''), 'checklist')).toEqual(joinAtCaret('[ ] ', ''));
  });

  it('turns items back into plain lines', () => {
    expect(toggleList(selectText('- a\n- b'), 'bullet').text).toBe('a\nb');
  });

  it.each([
    ['continues a done item with an open one', '[x] tea', '[x] tea\n[ ] '],
    ['continues a bulleted list', '- tea', '- tea\n- '],
    ['ends the list on an empty item', '[ ] tea\n[ ] ', '[ ] tea\n'],
    ['adds a plain line after plain text', 'tea', 'tea\n'],
  ])('Enter %s', (_name, text, expected) => {
    expect(typeText(joinAtCaret(text, ''), '\n')).toEqual(joinAtCaret(expected, ''));
  });

  it('Enter inserts an item between two others', () => {
    expect(typeText(joinAtCaret('[ ] a', '\n[ ] c'), '\n')).toEqual(
      joinAtCaret('[ ] a\n[ ] ', '\n[ ] c'),
    );
  });

  it('Enter closes a style that was started at the caret', () => {
    const state = typeText(typeText(toggleStyle(joinAtCaret('', ''), 'bold'), 'Title'), '\n');
    expect(renderText(state.text, 'bold')).toEqual({ shown: 'Title\n', styled: 'Title\n' });
  });
});
