import { updateLitterLinks } from '../../database/litter-queries';
import { selectPlan } from '../../database/plan-queries';
import type { Litter, LitterFields } from '../../domain/breeding/litter';
import { parseLitterFields } from '../../domain/breeding/litter-input';
import type { OffspringFields } from '../../domain/breeding/offspring';
import { deliverPlan } from '../../domain/breeding/plan-transitions';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { writeOffspring } from './add-offspring';
import { readLittermates } from './suggest-offspring';
import { writeLitter } from './write-litter';

export interface NewLitterFields extends LitterFields {
  readonly planId: string | null;
  readonly offspring: readonly OffspringFields[];
}

/**
 * Stores a litter, its offspring and the delivered status of its plan in one transaction. Stored animals with the
 * same dam and birth date join the litter. Offspring beyond the animal limit are left out.
 */
export function recordLitter(services: Services, { planId, offspring, ...input }: NewLitterFields): Promise<Litter> {
  return services.database.runTransaction(async (transaction) => {
    const fields = parseLitterFields(input, getToday(services));
    const plan = planId === null ? null : deliverPlan(requireRecord(await selectPlan(transaction, planId)));
    const id = services.cryptography.generateUuid();
    const litter = await writeLitter(services, transaction, { ...fields, id, planId }, plan);

    const existingAnimals = await readLittermates(transaction, { ...fields, id: null });
    const existingIds = existingAnimals.map((animal) => animal.id);
    await updateLitterLinks(transaction, existingIds, id);
    await writeOffspring(services, transaction, litter, offspring);
    return litter;
  });
}
