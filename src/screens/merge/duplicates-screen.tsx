import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalRow } from '../../components/animal-row';
import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { useDuplicates } from '../../hooks/use-duplicates';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeIdentity } from '../../i18n/animal-text';
import type { DuplicatePair } from '../../operations/merge/find-duplicates';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';

function DuplicateCard({ pair: { reason, first, second } }: { pair: DuplicatePair }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();

  function openComparison(): void {
    router.navigate({ pathname: '/merge', params: { first: first.id, second: second.id } });
  }

  return (
    <View style={styles.card}>
      <Section
        title={t(`merge.duplicates.reason.${reason}`)}
        action={{ label: t('merge.duplicates.compare'), onPress: openComparison }}
      >
        <RowGroup>
          {[first, second].map((animal) => (
            <AnimalRow
              key={animal.id}
              animal={animal}
              subtitle={describeIdentity(localizer, animal)}
              avatarSize={44}
              onPress={openComparison}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

export function DuplicatesScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const { t } = useLocalizer();
  const query = useDuplicates(treeId);

  return (
    <Screen header={<BackHeader title={t('merge.duplicates.title')} />}>
      <QueryContent query={query}>
        {(pairs) =>
          pairs.length === 0 ? (
            <EmptyState
              icon={CopyCheck}
              title={t('merge.duplicates.emptyTitle')}
              message={t('merge.duplicates.emptyMessage')}
            />
          ) : (
            <FlashList
              data={pairs}
              keyExtractor={(pair) => pair.id}
              renderItem={({ item }) => <DuplicateCard pair={item} />}
              ListHeaderComponent={<Notice icon={Info} message={t('merge.duplicates.hint')} />}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  card: { paddingTop: spacing.lg },
});
