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

function findMessages(language, pattern) {
  return listMessages(CATALOGS[language]).filter(([, message]) => pattern.test(message));
}

test('every plural message has both forms', () => {
  const keys = listMessages(CATALOGS.en).map(([key]) => key);
  const singularKeys = keys.filter((key) => key.endsWith('_one'));
  expect(keys.filter((key) => key.endsWith('_other'))).toEqual(singularKeys.map((key) => key.replace(/one$/, 'other')));
});

test('French punctuation stays on the line of its word', () => {
  expect(findMessages('fr', / [?!:;»]|« /)).toEqual([]);
});

test.each([
  ['de', 'Ahnentafel', /Urkunde|Zertifikat/],
  ['de', 'Ahne', /Vorfahr/],
  ['de', 'Zuchtbuchnummer', /Registriernummer|Reg\.-Nr/],
  ['de', 'Dublette', /Duplikat/],
  ['de', 'Handy', /(diesem|des) Telefon/],
  ['es', 'antepasado', /ancestro/i],
  ['es', 'app', /aplicación/],
  ['fr', 'application', /\bapp\b/],
  ['it', 'numero di registro', /di registrazione/],
  ['nl', 'afstammingsbewijs', /certifica/i],
  ['nl', 'diersoort', /\bsoort/i],
  ['nl', 'stamboeknummer', /registratienummer/],
  ['pt', 'ajustes', /configurações/i],
])('%s uses no synonym of "%s"', (language, _, synonymPattern) => {
  expect(findMessages(language, synonymPattern)).toEqual([]);
});
