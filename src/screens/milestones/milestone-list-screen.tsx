import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { type Milestone, MILESTONE_ANCHORS, type MilestoneAnchor } from '../../domain/breeding/milestone';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { getSpeciesName } from '../../i18n/species-name';
import { getSpeciesMilestones } from '../../operations/milestones/milestones';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { EmptyMilestoneState } from './empty-milestone-state';

function AnchorSection({
  anchor,
  milestones,
}: {
  anchor: MilestoneAnchor;
  milestones: readonly Milestone[];
}): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  if (milestones.length === 0) return null;

  return (
    <Section title={t(`breeding.milestones.anchor.${anchor}`)}>
      <RowGroup>
        {milestones.map(({ id, label, dayOffset }) => (
          <ListRow
            key={id}
            title={label}
            trailing={<Badge tone="primary" label={t('breeding.milestones.day', { dayOffset })} />}
            onPress={() => router.navigate({ pathname: '/milestone-edit', params: { milestoneId: id } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Lists the milestones of the species `speciesId`. */
export function MilestoneListScreen(): ReactElement {
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>();
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const query = useOperationQuery(['milestones', speciesId], (services) => getSpeciesMilestones(services, speciesId));

  function addMilestone(): void {
    router.navigate({ pathname: '/milestone-edit', params: { speciesId } });
  }

  const addButton = <Button icon={Plus} label={t('breeding.milestones.add')} onPress={addMilestone} />;

  return (
    <Screen
      header={<BackHeader title={t('breeding.milestones.title')} />}
      footer={query.data?.milestones.length ? addButton : null}
    >
      <QueryContent query={query}>
        {({ species, milestones }) =>
          milestones.length === 0 ? (
            <EmptyMilestoneState species={species} onAddMilestone={addMilestone} />
          ) : (
            <ScrollContent>
              <Notice
                tone="primary"
                icon={getSpeciesIcon(species.builtInKey)}
                title={getSpeciesName(localizer, species)}
                message={t('breeding.milestones.explanation')}
              />
              {MILESTONE_ANCHORS.map((anchor) => (
                <AnchorSection
                  key={anchor}
                  anchor={anchor}
                  milestones={milestones.filter((milestone) => milestone.anchor === anchor)}
                />
              ))}
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
