import { selectLitterAnimals } from '../../database/litter-queries';
import { selectTasks } from '../../database/milestone-task-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Litter } from '../../domain/breeding/litter';
import type { MilestoneTask } from '../../domain/breeding/milestone';
import type { Pair } from '../../domain/breeding/pair';
import type { Services } from '../../services/services';
import { readLitterWithPair } from '../breeding/read-pairs';

export interface LitterDetail extends Litter, Pair {
  readonly animals: readonly AnimalSummary[];
  readonly tasks: readonly MilestoneTask[];
}

export function getLitterDetail(services: Services, litterId: string): Promise<LitterDetail> {
  return services.database.runQuery(async (session) => ({
    ...(await readLitterWithPair(session, litterId)),
    animals: await selectLitterAnimals(session, litterId),
    tasks: await selectTasks(session, 'birth', litterId),
  }));
}
