import { createTestCollection } from '../../../test/builders';
import { createLineBredFamily } from '../../../test/line-bred-family';
import { getInbreedingDetail } from './get-inbreeding-detail';

/** Returns the last pair of a line in which each pair are full siblings from the previous pair. */
async function createFullSiblingLine(pairCount) {
  const { services, addAnimal } = await createTestCollection();
  let pairing = { sireId: null, damId: null };
  for (let index = 1; index <= pairCount; index++) {
    const sire = await addAnimal(`Buck ${index}`, pairing);
    const dam = await addAnimal(`Doe ${index}`, pairing);
    pairing = { sireId: sire.id, damId: dam.id };
  }
  return { services, pairing };
}

test('the COI uses generations beyond the tenth', async () => {
  const { services, pairing } = await createFullSiblingLine(12);

  expect(await getInbreedingDetail(services, pairing)).toMatchObject({ coefficient: 0.907958984375 });
});

test('the club figures stop at their generation counts', async () => {
  const { services, pairing } = await createFullSiblingLine(12);

  const { clubFigures } = await getInbreedingDetail(services, pairing);

  expect(clubFigures).toMatchObject([
    { generationCount: 5, coefficient: 0.59375, distinctCount: 10, knownCount: 62 },
    { generationCount: 10, coefficient: 0.859375, distinctCount: 20, knownCount: 2046 },
  ]);
});

test('counts the common ancestors beyond the row limit', async () => {
  const { services, pairing } = await createFullSiblingLine(4);

  const { contributions } = await getInbreedingDetail(services, pairing, { contributions: 1 });

  expect(contributions).toMatchObject({ rows: [{ coefficient: 0.15625 }], totalCount: 6 });
});

test('names the ancestor of each contribution', async () => {
  const { services, clover } = await createLineBredFamily();

  const { contributions } = await getInbreedingDetail(services, clover);

  expect(contributions.rows).toMatchObject([{ ancestor: { name: 'Oakley' }, coefficient: 0.125 }]);
});

test('returns the equivalent complete generations of the offspring', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await getInbreedingDetail(services, clover)).toMatchObject({ equivalentGenerations: 1.5 });
});

test('describes an animal without parents', async () => {
  const { services, pippin } = await createLineBredFamily();

  expect(await getInbreedingDetail(services, pippin)).toMatchObject({
    coefficient: null,
    equivalentGenerations: 0,
    ancestorCount: 0,
  });
});
