import { toAnimalRow } from '../src/database/animal-queries';
import { animals } from '../src/database/schema';
import type { TestCollection } from './builders';

const BATCH_SIZE = 500;

/** Adds "Kit 1" to "Kit `kitCount`" in batches, many times faster than `addAnimal`. Even numbers are female. */
export async function insertKits({ services, addAnimal }: TestCollection, kitCount: number): Promise<void> {
  const firstKit = await addAnimal('Kit 1', { sex: 'male', breed: 'Holland Lop', birthDate: '2025-03-14' });
  const rows = Array.from({ length: kitCount - 1 }, (_, index) =>
    toAnimalRow({ ...firstKit, id: `kit-${index + 2}`, name: `Kit ${index + 2}`, sex: index % 2 ? 'male' : 'female' }),
  );
  await services.database.runTransaction(async (transaction) => {
    for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
      await transaction.insert(animals).values(rows.slice(offset, offset + BATCH_SIZE));
    }
  });
}
