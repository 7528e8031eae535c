import { ID_FIELD_BY_PARENT_ROLE, PARENT_ROLES, type ParentRole } from '../animals/animal';
import { findLinkIssues } from '../animals/parentage';
import type { DraftAnimal } from './draft-animal';
import { dropParentLink, type ImportWarning } from './import-warning';

export interface DraftLink {
  readonly child: DraftAnimal;
  readonly parent: DraftAnimal;
  readonly role: ParentRole;
}

export function isStoredLink({ stored }: DraftAnimal, role: ParentRole): boolean {
  return stored !== null && stored[ID_FIELD_BY_PARENT_ROLE[role]] !== null;
}

/** Prefers a link that breaks another rule too. Stored links form no cycle, so one link is always the file's. */
function chooseLinkToDrop(cycle: readonly DraftLink[]): DraftLink {
  const fileLinks = cycle.filter(({ child, role }) => !isStoredLink(child, role));
  const link = fileLinks.find((candidate) => findLinkIssues(candidate, 'child').length > 0) ?? fileLinks.at(-1);
  if (!link) throw new Error(`The stored parent links of "${cycle[0]?.child.name ?? ''}" form a cycle.`);
  return link;
}

/**
 * Drops one link of each cycle, and returns `drafts` with parents before their offspring. The depth-first search keeps
 * its own stack, because a pedigree can be deeper than the call stack.
 */
export function breakCycles(drafts: readonly DraftAnimal[], warnings: ImportWarning[]): DraftAnimal[] {
  const sortedDrafts = new Set<DraftAnimal>();
  const path: DraftLink[] = [];
  const pathIndexes = new Map<DraftAnimal, number>();

  /** Removes the link that starts at `child` from the path, with all later links. */
  function backtrackTo(child: DraftAnimal): DraftAnimal {
    for (const link of path.splice(pathIndexes.get(child) ?? 0)) pathIndexes.delete(link.child);
    return child;
  }

  /** Returns the draft to visit next. */
  function followLink(link: DraftLink): DraftAnimal {
    pathIndexes.set(link.child, path.push(link) - 1);
    const cycleStartIndex = pathIndexes.get(link.parent);
    if (cycleStartIndex === undefined) return link.parent;
    const cycle = path.slice(cycleStartIndex);
    const { child, role } = chooseLinkToDrop(cycle);
    const others = cycle.map((member) => member.child).filter((member) => member !== child);
    warnings.push(dropParentLink(child, role, others.length === 0 ? 'ownParent' : 'cycle', others));
    return backtrackTo(child);
  }

  /** Returns the draft to visit next, or undefined once the path is empty. */
  function visitDraft(child: DraftAnimal): DraftAnimal | undefined {
    for (const role of PARENT_ROLES) {
      const parent = child[role];
      if (parent && !sortedDrafts.has(parent)) return followLink({ child, parent, role });
    }
    sortedDrafts.add(child);
    const lastLink = path.at(-1);
    return lastLink && backtrackTo(lastLink.child);
  }

  for (const startDraft of drafts) {
    let draft: DraftAnimal | undefined = startDraft;
    while (draft) draft = visitDraft(draft);
  }
  return [...sortedDrafts];
}
