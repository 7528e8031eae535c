import { toBaseFileName } from './file-name';

test.each([
  ['keeps a registered name', "Ch. Willowbrook's Clover", "Ch. Willowbrook's Clover"],
  ['keeps Japanese characters', '桜吹雪号', '桜吹雪号'],
  ['keeps an emoji', 'Clover 🐇', 'Clover 🐇'],
  ['replaces path separators', 'Kit 2/5 \\ spring', 'Kit 2 5 spring'],
  ['replaces characters that Windows reserves', '<b>"Max": who?*|', 'b Max who'],
  ['removes leading dots', '../../Clover', 'Clover'],
  ['removes a trailing dot', 'Barley Jr.', 'Barley Jr'],
  ['truncates to 80 characters', '桜'.repeat(100), '桜'.repeat(80)],
  ['drops an emoji that truncation would split', `${'a'.repeat(79)}🐇`, 'a'.repeat(79)],
  ['falls back if no character is allowed', '???', 'Pedigree'],
])('toBaseFileName %s', (_, title, expectedName) => {
  expect(toBaseFileName(title, 'Pedigree')).toBe(expectedName);
});
