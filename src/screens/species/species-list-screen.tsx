import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { isSpeciesInUse, type SpeciesUsage } from '../../domain/species/species';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { SpeciesSection } from './species-section';
import { useSpeciesUsage } from './use-species-usage';

function isOwnSpecies(species: SpeciesUsage): boolean {
  return isSpeciesInUse(species) || species.builtInKey === null;
}

export function SpeciesListScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const query = useSpeciesUsage();
  return (
    <Screen
      header={<BackHeader title={t('species.title')} />}
      footer={<Button icon={Plus} label={t('species.newTitle')} onPress={() => router.navigate('/species-edit')} />}
    >
      <QueryContent query={query}>
        {(allSpecies) => (
          <ScrollContent>
            <SpeciesSection title={t('species.ownTitle')} speciesList={allSpecies.filter(isOwnSpecies)} />
            <SpeciesSection
              title={t('species.otherTitle')}
              speciesList={allSpecies.filter((species) => !isOwnSpecies(species))}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
