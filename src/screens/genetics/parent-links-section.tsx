import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { AnimalRow } from '../../components/animal-row';
import type { Pair } from '../../domain/breeding/pair';
import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

export function ParentLinksSection({ parents }: { parents: Pair }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const knownParents = [parents.dam, parents.sire].filter((parent) => parent !== null);
  if (knownParents.length === 0) return null;
  return (
    <Section title={t('animals.parents')}>
      <RowGroup>
        {knownParents.map((parent) => (
          <AnimalRow
            key={parent.id}
            animal={parent}
            avatarSize={44}
            onPress={() => router.navigate(`/animal/${parent.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
