import { useLocalSearchParams, useRouter } from 'expo-router';
import GitFork from 'lucide-react-native/icons/git-fork';
import type { ReactElement } from 'react';

import { AnimalAvatar } from '../../components/animal-avatar';
import { AnimalRow } from '../../components/animal-row';
import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import type { AnimalSummary } from '../../domain/animals/animal';
import { useAnimalDetail } from '../../hooks/use-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { joinDetails } from '../../i18n/animal-text';
import { describePair } from '../../i18n/breeding-text';
import {
  type Descendant,
  type DescendantGeneration,
  listDescendants,
} from '../../operations/genetics/list-descendants';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SectionedList } from './sectioned-list';
import { SubjectHeading } from './subject-heading';
import { useSectionLimits } from './use-section-limits';

function DescendantRow({ descendant }: { descendant: Descendant }): ReactElement {
  const localizer = useLocalizer();
  const router = useRouter();
  const { animal } = descendant;
  return (
    <AnimalRow
      animal={animal}
      avatarSize={44}
      subtitle={joinDetails([
        animal.birthDate && localizer.formatDate(animal.birthDate),
        describePair(localizer, descendant),
      ])}
      onPress={() => router.navigate(`/animal/${animal.id}`)}
    />
  );
}

function DescendantsHeading({
  animal,
  generations,
}: {
  animal: AnimalSummary;
  generations: DescendantGeneration[];
}): ReactElement {
  const { t } = useLocalizer();
  const details = joinDetails([
    t('genetics.descendants.count', { count: generations.reduce((sum, { totalCount }) => sum + totalCount, 0) }),
    t('genetics.descendants.generationCount', { count: generations.length }),
  ]);
  return <SubjectHeading avatar={<AnimalAvatar animal={animal} size={52} />} name={animal.name} details={details} />;
}

function DescendantList({ animal }: { animal: AnimalSummary }): ReactElement {
  const { t } = useLocalizer();
  const { limits, raiseLimit } = useSectionLimits();
  const query = useOperationQuery(
    ['descendants', animal.id, limits],
    (services) => listDescendants(services, animal.id, limits),
    { keepsPreviousData: true },
  );
  return (
    <QueryContent query={query}>
      {(generations) =>
        generations.length === 0 ? (
          <EmptyState
            icon={GitFork}
            title={t('genetics.descendants.emptyTitle')}
            message={t('genetics.descendants.emptyMessage', { name: animal.name })}
          />
        ) : (
          <SectionedList
            sections={generations}
            header={<DescendantsHeading animal={animal} generations={generations} />}
            getTitle={({ key, totalCount }) =>
              joinDetails([
                t('genetics.descendants.generation', { generation: key }),
                t('animals.count', { count: totalCount }),
              ])
            }
            renderRow={(descendant) => <DescendantRow descendant={descendant} />}
            onShowMore={raiseLimit}
          />
        )
      }
    </QueryContent>
  );
}

export function DescendantsScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  const query = useAnimalDetail(animalId);
  return (
    <Screen header={<BackHeader title={t('genetics.descendants.title')} />}>
      <QueryContent query={query}>{(animal) => <DescendantList animal={animal} />}</QueryContent>
    </Screen>
  );
}
