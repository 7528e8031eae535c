import { isPlaceholder } from './cell-text';

test.each(['Unknown Sire', 'dam unknown', 'Vater unbekannt', 'k. A.', 'N. N.', 'inconnu(e)', 'not listed', 'TBD'])(
  'isPlaceholder accepts %s',
  (cell) => {
    expect(isPlaceholder(cell)).toBe(true);
  },
);

test.each(['Nan', 'Unknown Soldier', 'Wild Rose', 'Nona', 'X', '10'])('isPlaceholder rejects the name %s', (cell) => {
  expect(isPlaceholder(cell)).toBe(false);
});
