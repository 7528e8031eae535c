import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { AnimalSummary } from '../../domain/animals/animal';
import { hasKnownParent } from '../../domain/genetics/pairing';
import { useLocalizer } from '../../hooks/use-localizer';
import { explainCoi } from '../../i18n/coi-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface UnknownCoiCardProps {
  /** Absent for a litter. The button then opens the pedigree of the parent that has no ancestors. */
  animal?: AnimalSummary;
  parents: readonly (AnimalSummary | null)[];
}

export function UnknownCoiCard({ animal, parents }: UnknownCoiCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const pedigreeRoot = animal ?? parents.find((parent) => parent !== null && !hasKnownParent(parent));
  return (
    <Card>
      <Text variant="title">{t('genetics.tooLittleKnown')}</Text>
      <Text color="textMuted">{explainCoi(localizer, null)}</Text>
      {pedigreeRoot ? (
        <Button
          variant="secondary"
          label={t('genetics.detail.addAncestors')}
          onPress={() => router.navigate(`/pedigree/${pedigreeRoot.id}`)}
        />
      ) : null}
    </Card>
  );
}
