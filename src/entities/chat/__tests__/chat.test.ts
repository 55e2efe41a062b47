import { chatFieldsSchema } from '..';

const VALID_FIELDS = { name: 'Work', emoji: '💼', color: '#3B82F6' };
const isValid = (fields) => chatFieldsSchema.safeParse({ ...VALID_FIELDS, ...fields }).success;

it.each(['👨‍👩‍👧', '🇵🇹', '👍🏽', '✈️', '1️⃣', '💼 '])('accepts "%s" as one emoji', (emoji) => {
  expect(isValid({ emoji })).toBe(true);
});

it.each(['a', '', '1', '💼💼', '💼a'])('refuses "%s" as the emoji', (emoji) => {
  expect(isValid({ emoji })).toBe(false);
});

it.each(['', '   ', '\u200B', 'x'.repeat(41)])('refuses the name "%s"', (name) => {
  expect(isValid({ name })).toBe(false);
});

it('counts a name in characters as people see them', () => {
  expect(isValid({ name: '👨‍👩‍👧'.repeat(40) })).toBe(true);
});

it('trims the name', () => {
  expect(chatFieldsSchema.parse({ ...VALID_FIELDS, name: '  Work \n' }).name).toBe('Work');
});
