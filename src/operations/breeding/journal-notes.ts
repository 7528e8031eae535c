import {
  deleteJournalNoteRow,
  insertJournalNote,
  selectJournalNote,
  updateJournalNote,
} from '../../database/journal-queries';
import { selectPlan } from '../../database/plan-queries';
import { type JournalNote, type JournalNoteFields, parseJournalNoteFields } from '../../domain/breeding/journal-note';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { getTimestamp, getToday } from '../current-time';
import { assertAllowance } from '../premium/allowance';

export async function getJournalNote(services: Services, noteId: string): Promise<JournalNote> {
  return requireRecord(await services.database.runQuery((session) => selectJournalNote(session, noteId)));
}

/** Creates a note if `noteId` is null, which needs premium. Editing a stored note does not. */
export function saveJournalNote(services: Services, noteId: string | null, input: JournalNoteFields): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const fields = parseJournalNoteFields(input, getToday(services));
    requireRecord(await selectPlan(transaction, fields.planId));

    if (noteId === null) {
      await assertAllowance(services, transaction, 'journalNotes');
      await insertJournalNote(transaction, {
        ...fields,
        id: services.cryptography.generateUuid(),
        createdAt: getTimestamp(services),
      });
    } else {
      await updateJournalNote(transaction, noteId, fields);
    }
  });
}

export function deleteJournalNote(services: Services, noteId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deleteJournalNoteRow(transaction, noteId));
}
