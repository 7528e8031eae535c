import { selectLitter, selectLitterAnimals, updateLitterLinks } from '../../database/litter-queries';
import { selectPlan } from '../../database/plan-queries';
import { canBelongToLitter, getInheritedChanges, type LitterFields } from '../../domain/breeding/litter';
import { assertLitterCapacity, parseLitterFields } from '../../domain/breeding/litter-input';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { writeAnimalChanges } from '../animals/write-animal';
import { getToday } from '../current-time';
import { writeLitter } from './write-litter';

/** Whether a corrected date or parent is also applied to the litter's animals. */
export type CorrectionScope = 'litterOnly' | 'litterAndAnimals';

/** With the scope `litterOnly`, the animals keep their dam, and so leave a litter whose dam changes. */
export function correctLitter(
  services: Services,
  litterId: string,
  input: LitterFields,
  scope: CorrectionScope,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const storedLitter = requireRecord(await selectLitter(transaction, litterId));
    const litter = { ...storedLitter, ...parseLitterFields(input, getToday(services)), treeId: storedLitter.treeId };
    const plan = litter.planId === null ? null : requireRecord(await selectPlan(transaction, litter.planId));
    const animals = await selectLitterAnimals(transaction, litterId);
    if (litter.bornCount < storedLitter.bornCount) assertLitterCapacity(litter, animals.length);
    await writeLitter(services, transaction, litter, plan);

    if (scope === 'litterAndAnimals') {
      const changes = getInheritedChanges(storedLitter, litter);
      for (const { id } of animals) await writeAnimalChanges(services, transaction, id, changes);
    } else {
      const unlinkedIds = animals.filter((animal) => !canBelongToLitter(animal, litter)).map(({ id }) => id);
      await updateLitterLinks(transaction, unlinkedIds, null);
    }
  });
}
