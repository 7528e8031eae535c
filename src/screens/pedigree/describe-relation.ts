import type { EmptySlot } from '../../domain/pedigree/pedigree';
import {
  getChildPosition,
  getParentRole,
  ROOT_POSITION,
  type PedigreePosition,
} from '../../domain/pedigree/pedigree-positions';
import type { Translate } from '../../i18n/translator';

/** Describes how the ancestor at `position` is related to the animal: position 5 is "Sire’s dam". */
export function describeRelation(t: Translate, position: PedigreePosition): string {
  let relation = t(`pedigree.relation.parent.${getParentRole(position)}`);
  let childPosition = getChildPosition(position);
  while (childPosition > ROOT_POSITION) {
    relation = t(`pedigree.relation.through.${getParentRole(childPosition)}`, { relation });
    childPosition = getChildPosition(childPosition);
  }
  return relation.charAt(0).toUpperCase() + relation.slice(1);
}

/** Returns what a screen reader says for the node at `position`: "Sire’s dam: Juniper". */
export function getNodeLabel(t: Translate, position: PedigreePosition, name: string): string {
  if (position === ROOT_POSITION) return name;
  return t('common.labelledValue', { label: describeRelation(t, position), value: name });
}

/** Names `slot` after its child: "Dam of Barley". */
export function describeSlot(t: Translate, { position, child }: EmptySlot): string {
  return t(`pedigree.ancestor.title.${getParentRole(position)}`, { name: child.name });
}
