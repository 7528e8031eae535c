import { desc, eq } from 'drizzle-orm';

import type { JournalNote, JournalNoteFields } from '../domain/breeding/journal-note';
import type { DatabaseSession } from '../services/database';
import { journalNotes } from './schema';

/** Returns the notes of `planId`, newest first. */
export function selectJournalNotes(session: DatabaseSession, planId: string): Promise<JournalNote[]> {
  return session
    .select()
    .from(journalNotes)
    .where(eq(journalNotes.planId, planId))
    .orderBy(desc(journalNotes.noteDate), desc(journalNotes.createdAt))
    .all();
}

export function selectJournalNote(session: DatabaseSession, noteId: string): Promise<JournalNote | undefined> {
  return session.select().from(journalNotes).where(eq(journalNotes.id, noteId)).get();
}

export async function insertJournalNote(transaction: DatabaseSession, note: JournalNote): Promise<void> {
  await transaction.insert(journalNotes).values(note);
}

export async function updateJournalNote(
  transaction: DatabaseSession,
  noteId: string,
  { noteDate, text }: JournalNoteFields,
): Promise<void> {
  await transaction.update(journalNotes).set({ noteDate, text }).where(eq(journalNotes.id, noteId));
}

export async function deleteJournalNoteRow(transaction: DatabaseSession, noteId: string): Promise<void> {
  await transaction.delete(journalNotes).where(eq(journalNotes.id, noteId));
}
