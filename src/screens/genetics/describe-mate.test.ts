import { US_LOCALE } from '../../../test/builders';
import { createLocalizer } from '../../i18n/localizer';
import { describeMate } from './describe-mate';

const { t } = createLocalizer({ language: 'en', dateFormat: 'device', weightUnit: 'kg' }, US_LOCALE);
const ASH = { id: 'ash', sex: 'male', sireId: 'cobweb', damId: null };

test.each([
  ['Half brother', { relation: 'halfSibling' }],
  ['Direct ancestor', { closestCommonAncestor: ASH }],
  ['Direct descendant', { closestCommonAncestor: { id: 'clover' } }],
  ['Shares Bracken', { closestCommonAncestor: { id: 'bracken', name: 'Bracken' } }],
  ['No common ancestor known', {}],
  ['No parents recorded', { animal: { ...ASH, sireId: null } }],
])('describes a mate as "%s"', (expected, mate) => {
  expect(describeMate(t, 'clover', { animal: ASH, relation: null, closestCommonAncestor: null, ...mate })).toBe(
    expected,
  );
});
