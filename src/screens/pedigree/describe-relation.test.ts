import { createTranslator } from '../../i18n/translator';
import { describeRelation, getNodeLabel } from './describe-relation';

const FORMATTERS = { formatNumber: String, formatDate: String };

test.each([
  ['en', 'Sire’s sire’s dam'],
  ['de', 'Mutter des Vaters des Vaters'],
  ['fr', 'Mère du père du père'],
  ['es', 'Madre del padre del padre'],
  ['it', 'Madre del padre del padre'],
  ['pt', 'Mãe do pai do pai'],
  ['nl', 'Moeder van de vader van de vader'],
])('describeRelation names position 9 in %s', (language, expected) => {
  expect(describeRelation(createTranslator(language, FORMATTERS), 9)).toBe(expected);
});

test.each([
  [1, 'Juniper'],
  [3, 'Dam: Juniper'],
  [5, 'Sire’s dam: Juniper'],
])('getNodeLabel reads position %i as "%s"', (position, expected) => {
  expect(getNodeLabel(createTranslator('en', FORMATTERS), position, 'Juniper')).toBe(expected);
});
