import { selectAnimal } from '../../database/animal-queries';
import { countLittersBefore, selectLitterAnimals, selectUnlinkedOffspring } from '../../database/litter-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Litter } from '../../domain/breeding/litter';
import { suggestOffspringNames } from '../../domain/breeding/offspring';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { readAllowance } from '../premium/allowance';

/** A stored litter, or with a null `id` the values of a litter form. */
export interface LitterReference extends Pick<Litter, 'damId' | 'birthDate'> {
  readonly id: string | null;
}

export interface OffspringSuggestion {
  /** The names of the next animals, in order. */
  readonly names: readonly string[];
  /** The number of animals that are in the litter, or that join it when it is recorded. */
  readonly existingCount: number;
  /** The number of animals that can still be created: Infinity with premium. */
  readonly allowance: number;
}

/** Returns the animals of a stored litter, or those that match the dam and the birth date of a new one. */
export async function readLittermates(
  session: DatabaseSession,
  { id, damId, birthDate }: LitterReference,
): Promise<AnimalSummary[]> {
  if (id !== null) return selectLitterAnimals(session, id);
  return damId === null ? [] : selectUnlinkedOffspring(session, damId, birthDate);
}

export async function readOffspringSuggestion(
  services: Services,
  session: DatabaseSession,
  litter: LitterReference,
): Promise<OffspringSuggestion> {
  const dam = litter.damId === null ? undefined : await selectAnimal(session, litter.damId);
  const litterIndex = dam ? await countLittersBefore(session, dam.id, litter.birthDate) : 0;
  const existingNames = (await readLittermates(session, litter)).map(({ name }) => name);
  return {
    names: suggestOffspringNames(dam?.name ?? '', litterIndex, existingNames),
    existingCount: existingNames.length,
    allowance: await readAllowance(services, session, 'animals'),
  };
}

export function suggestOffspring(services: Services, litter: LitterReference): Promise<OffspringSuggestion> {
  return services.database.runQuery((session) => readOffspringSuggestion(services, session, litter));
}
