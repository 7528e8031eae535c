import { LANGUAGES } from '../domain/settings/settings';
import { CATALOGS } from './translator';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(CATALOGS[language]).map(([key, message]) => [
      key,
      new Set(message.replaceAll(', withDe', '').match(/{{.*?}}/g)),
    ]),
  );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s has the placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each(LANGUAGES)('%s has no empty message', (language) => {
  expect(listMessages(CATALOGS[language]).filter(([, message]) => message.trim() === '')).toEqual([]);
});
