import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { PairAvatars } from '../../components/breeding/pair-avatars';
import { PairSection } from '../../components/breeding/pair-section';
import { StatisticTiles } from '../../components/breeding/statistic-tiles';
import { TaskRow } from '../../components/breeding/timeline-row';
import { ProgressState } from '../../components/progress-state';
import { QueryContent } from '../../components/query-content';
import type { LitterSummary } from '../../domain/breeding/litter';
import { useLitterDetail } from '../../hooks/use-breeding-records';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useToday } from '../../hooks/use-today';
import { joinDetails } from '../../i18n/animal-text';
import { describeLitterAge, describePair } from '../../i18n/breeding-text';
import { shareCertificates } from '../../operations/export/share-certificates';
import type { LitterDetail } from '../../operations/litters/get-litter-detail';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { LitterAnimalsSection } from './litter-animals-section';
import { LitterMenuButton } from './litter-menu-button';

function LitterHeading({ litter }: { litter: LitterSummary }): ReactElement {
  const localizer = useLocalizer();
  const age = describeLitterAge(localizer, litter, useToday());

  return (
    <View style={styles.heading}>
      <PairAvatars pair={litter} size={72} />
      <View>
        <Text role="heading" variant="title" style={styles.centered}>
          {describePair(localizer, litter)}
        </Text>
        <Text color="textMuted" style={styles.centered}>
          {joinDetails([localizer.formatDate(litter.birthDate), age])}
        </Text>
      </View>
    </View>
  );
}

function LitterContent({ litter }: { litter: LitterDetail }): ReactElement {
  const { t, formatNumber } = useLocalizer();

  return (
    <ScrollContent>
      <LitterHeading litter={litter} />
      <StatisticTiles
        statistics={[
          { label: t('litters.field.bornCount'), value: formatNumber(litter.bornCount) },
          { label: t('litters.field.aliveCount'), value: formatNumber(litter.aliveCount) },
          { label: t('litters.recorded'), value: formatNumber(litter.animals.length) },
        ]}
      />
      <LitterAnimalsSection litter={litter} />
      {litter.tasks.length > 0 ? (
        <Section title={t('breeding.milestones.title')}>
          <RowGroup>
            {litter.tasks.map((task) => (
              <TaskRow key={task.milestoneId} task={task} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {litter.notes ? (
        <Section title={t('animals.field.notes')}>
          <Card>
            <Text selectable>{litter.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <PairSection pair={litter} />
    </ScrollContent>
  );
}

export function LitterDetailScreen(): ReactElement {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  const localizer = useLocalizer();
  const { t } = localizer;
  const query = useLitterDetail(litterId);
  const sharing = useLongOperation(shareCertificates, { isReadOnly: true });
  const litter = query.isSuccess ? query.data : undefined;
  const header = (
    <BackHeader title={t('litters.detailTitle')} trailing={litter && <LitterMenuButton litter={litter} />} />
  );

  function exportCertificates({ animals, birthDate, ...pair }: LitterDetail): void {
    sharing.run(localizer, {
      animalIds: animals.map(({ id }) => id),
      title: `${describePair(localizer, pair)} ${birthDate}`,
    });
  }

  if (sharing.isPending) {
    return (
      <Screen header={header}>
        <ProgressState
          icon={FileText}
          title={t('litters.exporting')}
          progress={sharing.progress}
          onCancel={sharing.cancel}
        />
      </Screen>
    );
  }

  const footer = litter && litter.animals.length > 0 && (
    <Button icon={FileText} label={t('litters.action.export')} onPress={() => exportCertificates(litter)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>{(loadedLitter) => <LitterContent litter={loadedLitter} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  centered: { textAlign: 'center' },
});
