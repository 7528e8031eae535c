import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { AddRow } from '../../components/add-row';
import { AnimalRow } from '../../components/animal-row';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import type { LitterDetail } from '../../operations/litters/get-litter-detail';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

/** The litter's animals with their sale status, and a row that adds those that are not recorded yet. */
export function LitterAnimalsSection({ litter }: { litter: LitterDetail }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const openOffspringForm = useLimitCheck('animals', () =>
    router.navigate({ pathname: '/litter-offspring', params: { litterId: litter.id } }),
  );
  const canAddOffspring = litter.dam !== null && litter.animals.length < litter.bornCount;
  const unrecordedCount = litter.aliveCount - litter.animals.length;
  if (litter.animals.length === 0 && !canAddOffspring) return null;

  return (
    <Section title={t('animals.detail.offspring')}>
      <RowGroup>
        {litter.animals.map((animal) => (
          <AnimalRow
            key={animal.id}
            animal={animal}
            subtitle={joinDetails([
              animal.color,
              animal.registrationNo,
              animal.isDeceased && t('animals.field.isDeceased'),
            ])}
            avatarSize={40}
            hasSaleBadge
            onPress={() => router.navigate(`/animal/${animal.id}`)}
          />
        ))}
        {canAddOffspring ? (
          <AddRow
            label={t('litters.action.addOffspring')}
            subtitle={unrecordedCount > 0 ? t('litters.unrecordedCount', { count: unrecordedCount }) : undefined}
            onPress={openOffspringForm}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
