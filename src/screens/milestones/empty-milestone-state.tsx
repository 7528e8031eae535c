import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { getStarterMilestones } from '../../domain/breeding/starter-milestones';
import type { Species } from '../../domain/species/species';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { addMilestones } from '../../operations/milestones/milestones';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { spacing } from '../../ui/tokens';

interface EmptyMilestoneStateProps {
  species: Species;
  onAddMilestone: () => void;
}

/** Explains milestones, and offers the usual ones of a species that has them. */
export function EmptyMilestoneState({ species, onAddMilestone }: EmptyMilestoneStateProps): ReactElement {
  const { t } = useLocalizer();
  const addition = useOperation(addMilestones);
  const starters = getStarterMilestones(species.builtInKey).map(({ labelKey, anchor, dayOffset }) => ({
    speciesId: species.id,
    label: t(`breeding.milestones.starter.${labelKey}`),
    anchor,
    dayOffset,
  }));
  const hasStarters = starters.length > 0;

  return (
    <EmptyState
      icon={getSpeciesIcon(species.builtInKey)}
      title={t('breeding.milestones.emptyTitle')}
      message={t('breeding.milestones.explanation')}
    >
      <RowGroup style={styles.starters}>
        {starters.map(({ label, anchor, dayOffset }) => (
          <ListRow key={label} title={label} subtitle={t(`breeding.milestones.offset.${anchor}`, { dayOffset })} />
        ))}
      </RowGroup>
      {hasStarters ? (
        <Button label={t('breeding.milestones.addStarters')} onPress={() => addition.run(starters)} />
      ) : null}
      <Button
        variant={hasStarters ? 'plain' : 'primary'}
        icon={Plus}
        label={t('breeding.milestones.add')}
        onPress={onAddMilestone}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  starters: { width: 288, maxWidth: '100%', marginBottom: spacing.sm },
});
