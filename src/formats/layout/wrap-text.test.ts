import { DENSITIES } from './density';
import { createPhrase, wrapPhrases } from './wrap-text';

function wrapTexts(texts, maximumWidth) {
  const phrases = texts.map((text) => createPhrase(text, { typeface: 'sansRegular' }));
  return wrapPhrases(phrases, maximumWidth, DENSITIES[0]).map((line) => line.text);
}

test('joins phrases that fit one line with a middle dot', () => {
  expect(wrapTexts(['Holland Lop', 'Black tortoise'], 20)).toEqual(['Holland Lop · Black tortoise']);
});

test('moves a whole phrase to the next line', () => {
  expect(wrapTexts(['Holland Lop', 'Black tortoise'], 11)).toEqual(['Holland Lop', 'Black tortoise']);
});

test('breaks a phrase that is wider than a line between words', () => {
  expect(wrapTexts(['Black tortoise'], 5)).toEqual(['Black', 'tortoise']);
});

test('keeps a word whole even if it is wider than a line', () => {
  expect(wrapTexts(['Willowbrook'], 3)).toEqual(['Willowbrook']);
});

test('breaks a code of more than 20 characters anywhere', () => {
  expect(wrapTexts(['000000000000000000000'], 7)).toEqual(['0000000000', '0000000000', '0']);
});

test('breaks Japanese text between characters', () => {
  expect(wrapTexts(['富士山麓の桜'], 4)).toEqual(['富士山麓', 'の桜']);
});

test('keeps a combining mark with its base character', () => {
  expect(wrapTexts(['あいか\u3099'], 3)).toEqual(['あい', 'か\u3099']);
});
