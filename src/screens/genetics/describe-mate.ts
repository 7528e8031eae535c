import { hasKnownParent } from '../../domain/genetics/pairing';
import type { Translate } from '../../i18n/translator';
import type { Mate } from '../../operations/genetics/rank-mates';

/** Describes how `mate` is related to the animal `animalId`, as specifically as the records allow. */
export function describeMate(t: Translate, animalId: string, mate: Mate): string {
  const { animal: candidate, relation, closestCommonAncestor: ancestor } = mate;
  if (relation && candidate.sex !== 'unknown') return t(`genetics.relation.${relation}.${candidate.sex}`);
  if (!ancestor) return t(hasKnownParent(candidate) ? 'genetics.noCommonAncestor' : 'genetics.mates.noParents');
  if (ancestor.id === candidate.id) return t('genetics.mates.ancestor');
  if (ancestor.id === animalId) return t('genetics.mates.descendant');
  return t('genetics.mates.shares', { name: ancestor.name });
}
