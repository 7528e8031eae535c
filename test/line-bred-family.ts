import { createTestCollection } from './builders';

/**
 * Clover's parents, Barley and Hazel, are half siblings by Oakley, who is dead. Rowan has a dam and is unrelated to
 * Clover. Pippin has no parents.
 */
export async function createLineBredFamily() {
  const collection = await createTestCollection();
  const { addAnimal } = collection;
  const oakley = await addAnimal('Oakley', { sex: 'male', isDeceased: true });
  const barley = await addAnimal('Barley', { sex: 'male', sireId: oakley.id });
  const hazel = await addAnimal('Hazel', { sex: 'female', sireId: oakley.id });
  const clover = await addAnimal('Clover', { sex: 'female', sireId: barley.id, damId: hazel.id });
  const saffron = await addAnimal('Saffron', { sex: 'female' });
  const rowan = await addAnimal('Rowan', { sex: 'male', damId: saffron.id });
  const pippin = await addAnimal('Pippin', { sex: 'male' });
  return { ...collection, oakley, barley, hazel, clover, saffron, rowan, pippin };
}
