import { createLineBredFamily } from '../../../test/line-bred-family';
import { getInbreeding } from './get-inbreeding';

test('returns the COI of an animal', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await getInbreeding(services, clover)).toMatchObject({ coefficient: 0.125 });
});

test('names the closest common ancestor', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await getInbreeding(services, clover)).toMatchObject({ closestCommonAncestor: { name: 'Oakley' } });
});

test('measures completeness over four generations', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await getInbreeding(services, clover)).toMatchObject({ completeness: { knownCount: 4, totalCount: 30 } });
});

test('returns 0 for unrelated parents that both have an ancestor', async () => {
  const { services, rowan, clover } = await createLineBredFamily();

  expect(await getInbreeding(services, { sireId: rowan.id, damId: clover.id })).toMatchObject({ coefficient: 0 });
});

test('returns no COI when a parent is unknown', async () => {
  const { services, hazel } = await createLineBredFamily();

  expect(await getInbreeding(services, hazel)).toMatchObject({ coefficient: null });
});

test('returns no COI when an unrelated parent has no ancestors', async () => {
  const { services, pippin, clover } = await createLineBredFamily();

  expect(await getInbreeding(services, { sireId: pippin.id, damId: clover.id })).toMatchObject({ coefficient: null });
});

test('returns the COI when a parent without ancestors is on both sides', async () => {
  const { services, oakley, hazel } = await createLineBredFamily();

  expect(await getInbreeding(services, { sireId: oakley.id, damId: hazel.id })).toMatchObject({ coefficient: 0.25 });
});
