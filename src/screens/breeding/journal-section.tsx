import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalNote } from '../../domain/breeding/journal-note';
import { useAppState } from '../../hooks/use-app-state';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import type { PlanDetail } from '../../operations/breeding/get-plan-detail';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

function NoteRow({ note }: { note: JournalNote }): ReactElement {
  const { t, formatNearDate } = useLocalizer();
  const router = useRouter();
  const today = useToday();

  return (
    <Touchable
      feedback="highlight"
      accessibilityHint={t('breeding.journal.editTitle')}
      onPress={() => router.navigate({ pathname: '/journal-note', params: { noteId: note.id } })}
      style={styles.note}
    >
      <Text variant="caption" color="textMuted">
        {formatNearDate(note.noteDate, today)}
      </Text>
      <Text numberOfLines={12}>{note.text}</Text>
    </Touchable>
  );
}

/** Without premium, stored notes stay readable and editable, and a locked row replaces Add note. */
export function JournalSection({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { isPremium } = useAppState();
  const addNote = useLimitCheck('journalNotes', () =>
    router.navigate({ pathname: '/journal-note', params: { planId: plan.id } }),
  );

  return (
    <Section
      title={t('breeding.journal.title')}
      action={isPremium ? { label: t('breeding.journal.add'), onPress: addNote } : undefined}
    >
      <RowGroup>
        {plan.notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {isPremium && plan.notes.length === 0 ? (
          <ListRow
            title={t('breeding.journal.emptyTitle')}
            subtitle={t('breeding.journal.examples')}
            leading={<IconTile icon={NotebookPen} tone="neutral" size={40} />}
            onPress={addNote}
          />
        ) : null}
        {isPremium ? null : (
          <ListRow
            title={t('breeding.journal.lockedTitle')}
            subtitle={t('breeding.journal.lockedMessage')}
            leading={<IconTile icon={Lock} tone="warning" size={40} />}
            onPress={addNote}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
