import { isInPedigree } from '../../database/ancestor-queries';
import { selectAnimalSummariesById, selectOffspring } from '../../database/animal-summary-queries';
import { selectPairings } from '../../database/pairing-queries';
import {
  type Animal,
  type AnimalSummary,
  ID_FIELD_BY_PARENT_ROLE,
  PARENT_ROLES,
  type ParentRole,
} from '../../domain/animals/animal';
import { findLinkIssues, findPairingIssues } from '../../domain/animals/parentage';
import { assertNoIssues, type FieldIssue, requireRecord } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';

interface KnownParent {
  readonly role: ParentRole;
  readonly parent: AnimalSummary;
}

/** The fields of an animal that its offspring, plans and litters depend on. */
const CONSTRAINED_FIELDS = ['treeId', 'speciesId', 'sex', 'birthDate'] as const;

async function readKnownParents(session: DatabaseSession, animal: Animal): Promise<KnownParent[]> {
  const parentsById = await selectAnimalSummariesById(session, [animal.sireId, animal.damId]);
  return PARENT_ROLES.flatMap((role) => {
    const parentId = animal[ID_FIELD_BY_PARENT_ROLE[role]];
    return parentId === null ? [] : [{ role, parent: requireRecord(parentsById.get(parentId)) }];
  });
}

async function findCycleIssues(
  session: DatabaseSession,
  storedAnimal: Animal,
  parents: readonly KnownParent[],
): Promise<FieldIssue[]> {
  const issues: FieldIssue[] = [];
  for (const { role, parent } of parents) {
    const field = ID_FIELD_BY_PARENT_ROLE[role];
    const isNewLink = storedAnimal[field] !== parent.id;
    if (isNewLink && (await isInPedigree(session, storedAnimal.id, parent.id))) {
      const code = parent.id === storedAnimal.id ? 'ownParent' : 'parentageCycle';
      issues.push({ field, failure: { code, parentName: parent.name, childName: storedAnimal.name } });
    }
  }
  return issues;
}

function findIssuesAsChild(child: Animal, parents: readonly KnownParent[]): FieldIssue[] {
  const [firstParent] = parents;
  if (firstParent && child.sireId === child.damId) {
    return [{ field: 'damId', failure: { code: 'sameSireAndDam', parentName: firstParent.parent.name } }];
  }
  return parents.flatMap(({ role, parent }) => findLinkIssues({ child, parent, role }, 'child'));
}

async function findIssuesAsParent(session: DatabaseSession, parent: Animal): Promise<FieldIssue[]> {
  const offspring = await selectOffspring(session, parent.id);
  const { plans, litters } = await selectPairings(session, parent.id);
  const pairings = [...plans, ...litters];
  const matesById = await selectAnimalSummariesById(
    session,
    pairings.flatMap(({ sireId, damId }) => [sireId, damId]),
  );
  return [
    ...offspring.flatMap((child) =>
      findLinkIssues({ child, parent, role: child.sireId === parent.id ? 'sire' : 'dam' }, 'parent'),
    ),
    ...pairings.flatMap(({ sireId, damId, date }) =>
      sireId === parent.id
        ? findPairingIssues(parent, { role: 'sire', mate: matesById.get(damId), date })
        : findPairingIssues(parent, { role: 'dam', mate: matesById.get(sireId), date }),
    ),
  ];
}

/** Throws a `ValidationError` if `animal`, which is not stored yet, conflicts with its parents. */
export async function checkNewParentage(session: DatabaseSession, animal: Animal): Promise<void> {
  assertNoIssues(findIssuesAsChild(animal, await readKnownParents(session, animal)));
}

/**
 * Throws a `ValidationError` if replacing `storedAnimal` with `animal` conflicts with its parents, offspring, plans
 * or litters. A cycle is reported before any other issue.
 */
export async function checkChangedParentage(
  session: DatabaseSession,
  storedAnimal: Animal,
  animal: Animal,
): Promise<void> {
  const parents = await readKnownParents(session, animal);
  assertNoIssues(await findCycleIssues(session, storedAnimal, parents));

  const hasConstrainedChange = CONSTRAINED_FIELDS.some((field) => storedAnimal[field] !== animal[field]);
  const issuesAsParent = hasConstrainedChange ? await findIssuesAsParent(session, animal) : [];
  assertNoIssues([...findIssuesAsChild(animal, parents), ...issuesAsParent]);
}
