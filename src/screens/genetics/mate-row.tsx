import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { AnimalRow } from '../../components/animal-row';
import { CoiBadge } from '../../components/genetics/coi-badge';
import type { AnimalSummary } from '../../domain/animals/animal';
import { assignParentRoles } from '../../domain/genetics/mate-ranking';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { describeAge, joinDetails, preventLineBreaks } from '../../i18n/animal-text';
import { describeCoi } from '../../i18n/coi-text';
import type { Mate } from '../../operations/genetics/rank-mates';
import { Badge } from '../../ui/badge';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { describeMate } from './describe-mate';

export function MateRow({ animal, mate }: { animal: AnimalSummary; mate: Mate }): ReactElement {
  const localizer = useLocalizer();
  const router = useRouter();
  const { sire, dam } = assignParentRoles(animal, mate.animal);
  const isLargeText = useIsLargeText();
  const age = preventLineBreaks(describeAge(localizer, mate.animal, useToday()));
  const details = joinDetails([age, describeMate(localizer.t, animal.id, mate)]);
  const coiText = describeCoi(localizer, mate.coefficient, 'litter');
  const badge = mate.coefficient === null ? <Badge label="?" /> : <CoiBadge coefficient={mate.coefficient} />;

  return (
    <AnimalRow
      animal={mate.animal}
      avatarSize={44}
      subtitle={details}
      trailing={isLargeText ? null : badge}
      footer={isLargeText && mate.coefficient !== null ? badge : null}
      trailingLabel={coiText}
      onPress={() => router.navigate({ pathname: '/trial-mating', params: { sireId: sire.id, damId: dam.id } })}
    />
  );
}
