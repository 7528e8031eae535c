import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useLimitCheck } from '../../hooks/use-limit-check';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NoMateState(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const addAnimal = useLimitCheck('animals', () => router.navigate('/animal-edit'));
  return (
    <EmptyState icon={Heart} title={t('genetics.mates.empty.title')} message={t('genetics.mates.empty.message')}>
      <Button label={t('animals.list.add')} onPress={addAnimal} />
    </EmptyState>
  );
}

export function NoMatchingMateState({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches')}
      message={t('genetics.mates.noMatches.message')}
    >
      <Button variant="secondary" label={t('genetics.mates.noMatches.action')} onPress={onReset} />
    </EmptyState>
  );
}
