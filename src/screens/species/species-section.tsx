import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { isSpeciesInUse, type SpeciesUsage } from '../../domain/species/species';
import { sortByName } from '../../domain/text/search-key';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { getSpeciesName } from '../../i18n/species-name';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

interface SpeciesSectionProps {
  title: string;
  speciesList: readonly SpeciesUsage[];
}

export function SpeciesSection({ title, speciesList }: SpeciesSectionProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  if (speciesList.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {sortByName(speciesList, (species) => getSpeciesName(localizer, species)).map((species) => (
          <ListRow
            key={species.id}
            leading={
              <IconTile
                icon={getSpeciesIcon(species.builtInKey)}
                tone={isSpeciesInUse(species) ? 'primary' : 'neutral'}
                size={40}
              />
            }
            title={getSpeciesName(localizer, species)}
            titleVariant="bodyMedium"
            subtitle={joinDetails([
              species.animalCount > 0 ? t('animals.count', { count: species.animalCount }) : null,
              species.gestationDays ? t('species.gestationSummary', { count: species.gestationDays }) : null,
            ])}
            onPress={() => router.navigate({ pathname: '/species-edit', params: { speciesId: species.id } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
