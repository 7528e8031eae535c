import type { ParentRole } from '../animals/animal';

/** An Ahnentafel number: the animal is 1, the sire of position n is 2n, and its dam is 2n + 1. */
export type PedigreePosition = number;

export const ROOT_POSITION: PedigreePosition = 1;

export interface PedigreeMember {
  readonly id: string;
  readonly sireId: string | null;
  readonly damId: string | null;
}

/** Returns 0 for the animal, 1 for its parents, and so on. */
export function getGeneration(position: PedigreePosition): number {
  return position.toString(2).length - 1;
}

export function getParentPosition(position: PedigreePosition, role: ParentRole): PedigreePosition {
  return role === 'sire' ? 2 * position : 2 * position + 1;
}

export function getChildPosition(position: PedigreePosition): PedigreePosition {
  return Math.floor(position / 2);
}

export function getParentRole(position: PedigreePosition): ParentRole {
  return position % 2 === 0 ? 'sire' : 'dam';
}

/** Returns the animal's position and those of `generationCount` generations of ancestors, in ascending order. */
export function listPositions(generationCount: number): PedigreePosition[] {
  return Array.from({ length: 2 ** (generationCount + 1) - 1 }, (_, index) => index + 1);
}

/** Maps each filled position to its animal. A repeated ancestor appears at each of its positions. */
export function assignPositions<Member extends PedigreeMember>(
  rootId: string,
  members: readonly Member[],
  generationCount: number,
): Map<PedigreePosition, Member> {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const membersByPosition = new Map<PedigreePosition, Member>();
  for (const position of listPositions(generationCount)) {
    const child = membersByPosition.get(getChildPosition(position));
    const parentId = getParentRole(position) === 'sire' ? child?.sireId : child?.damId;
    const memberId = position === ROOT_POSITION ? rootId : parentId;
    const member = memberId ? membersById.get(memberId) : undefined;
    if (member) membersByPosition.set(position, member);
  }
  return membersByPosition;
}
