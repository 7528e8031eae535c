import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDateRow } from '../../components/forms/form-date-row';
import { FormDeleteButton } from '../../components/forms/form-delete-button';
import { FormLoader } from '../../components/forms/form-loader';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField } from '../../components/forms/form-text-input';
import type { JournalNoteFields } from '../../domain/breeding/journal-note';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useToday } from '../../hooks/use-today';
import { deleteJournalNote, getJournalNote, saveJournalNote } from '../../operations/breeding/journal-notes';
import { RowGroup } from '../../ui/row-group';

interface NoteFormProps {
  /** Null for a new note. */
  noteId: string | null;
  initialFields: JournalNoteFields;
}

function NoteForm({ noteId, initialFields }: NoteFormProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { form, submitForm, isSaving, discardForm } = useEditForm({
    defaultValues: initialFields,
    save: (services, fields) => saveJournalNote(services, noteId, fields),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen
      title={t(noteId ? 'breeding.journal.editTitle' : 'breeding.journal.newTitle')}
      onSave={submitForm}
      isSaving={isSaving}
    >
      <FormTextField
        form={form}
        name="text"
        variant="multiline"
        label={t('breeding.journal.text')}
        placeholder={t('breeding.journal.examples')}
        autoFocus={!noteId}
      />
      <RowGroup>
        <FormDateRow form={form} name="noteDate" label={t('breeding.journal.date')} />
      </RowGroup>
      {noteId ? (
        <FormDeleteButton
          label={t('breeding.journal.delete')}
          confirmationTitle={t('breeding.journal.deleteTitle')}
          confirmationMessage={t('animals.deletion.irreversible')}
          deleteRecord={(services) => deleteJournalNote(services, noteId)}
          onDeleted={discardForm}
        />
      ) : null}
    </FormScreen>
  );
}

function StoredNoteForm({ noteId }: { noteId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = useOperationQuery(['journalNote', noteId], (services) => getJournalNote(services, noteId));

  return (
    <FormLoader title={t('breeding.journal.editTitle')} query={query}>
      {(note) => <NoteForm noteId={noteId} initialFields={note} />}
    </FormLoader>
  );
}

/** Edits the note `noteId`, or without that parameter adds a note to the plan `planId`. */
export function JournalNoteScreen(): ReactElement {
  const { planId, noteId } = useLocalSearchParams<{ planId: string; noteId?: string }>();
  const today = useToday();
  if (noteId) return <StoredNoteForm noteId={noteId} />;

  return <NoteForm noteId={null} initialFields={{ planId, noteDate: today, text: '' }} />;
}
