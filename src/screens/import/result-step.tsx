import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroHeading } from '../../components/hero-heading';
import { useLocalizer } from '../../hooks/use-localizer';
import type { ImportResult } from '../../operations/import/import-animals';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { spacing } from '../../ui/tokens';
import { CountsCard } from './counts-card';
import { DuplicatesLink } from './duplicates-link';
import { WarningsSection } from './warnings-section';

export function ResultStep({ result }: { result: ImportResult }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { treeId, treeName, newCount, matchedCount, warnings } = result;
  const message = t(newCount > 0 ? 'importing.result.added' : 'importing.result.noneAdded', {
    count: newCount,
    treeName,
  });
  return (
    <Screen footer={<Button label={t('importing.result.showAnimals')} onPress={() => router.dismissTo('/')} />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <IconTile icon={Check} size={96} />
        </View>
        <HeroHeading isAnnounced title={t('importing.result.title')} message={message} />
        <CountsCard newCount={newCount} matchedCount={matchedCount} warnings={warnings} />
        <DuplicatesLink treeId={treeId} />
        <WarningsSection
          warnings={warnings}
          footnote={t('importing.result.checkHint', { tagName: t('importing.checkTag') })}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.xxl },
  icon: { alignItems: 'center' },
});
