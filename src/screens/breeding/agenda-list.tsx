import { FlashList } from '@shopify/flash-list';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LitterRow } from '../../components/breeding/pair-rows';
import { TaskRow } from '../../components/breeding/timeline-row';
import type { Agenda, AgendaEntry } from '../../domain/breeding/agenda';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';
import { PlanProgressRow } from './plan-progress-row';

/** `sectionTitle` is set on the first entry of each section. */
type AgendaItem = AgendaEntry & { readonly sectionTitle: string | null };

function toItems(entries: readonly AgendaEntry[], sectionTitle: string): AgendaItem[] {
  return entries.map((entry, index) => ({ ...entry, sectionTitle: index === 0 ? sectionTitle : null }));
}

function renderAgendaItem({ item }: { item: AgendaItem }): ReactElement {
  const card = (
    <RowGroup style={styles.card}>
      {item.kind === 'plan' ? <PlanProgressRow plan={item.record} /> : <LitterRow litter={item.record} />}
      {item.tasks.map((task) => (
        <TaskRow key={task.milestoneId} task={task} />
      ))}
    </RowGroup>
  );
  return item.sectionTitle === null ? card : <Section title={item.sectionTitle}>{card}</Section>;
}

export function AgendaList({ agenda, onCreatePlan }: { agenda: Agenda; onCreatePlan: () => void }): ReactElement {
  const { t } = useLocalizer();
  const items = [
    ...toItems(agenda.thisWeek, t('breeding.agenda.thisWeek')),
    ...toItems(agenda.later, t('breeding.agenda.later')),
  ];

  if (items.length === 0) {
    return (
      <EmptyState
        icon={CalendarHeart}
        title={t('breeding.agenda.emptyTitle')}
        message={t('breeding.agenda.emptyMessage')}
      >
        <Button icon={Plus} label={t('breeding.action.add')} onPress={onCreatePlan} />
      </EmptyState>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ record }) => record.id}
      getItemType={({ kind }) => kind}
      renderItem={renderAgendaItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { marginBottom: spacing.md },
});
