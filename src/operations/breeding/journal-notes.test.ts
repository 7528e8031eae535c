import { createBreedingCollection } from '../../../test/breeding-builders';
import { saveEntitlement } from '../premium/entitlement';
import { getPlanDetail } from './get-plan-detail';
import { deleteJournalNote, saveJournalNote } from './journal-notes';

async function createPlanWithNote() {
  const { services, addPlan } = await createBreedingCollection();
  const { id: planId } = await addPlan();
  await saveJournalNote(services, null, { planId, noteDate: '2027-01-06', text: 'Eating well' });
  const [note] = (await getPlanDetail(services, planId)).notes;

  async function listNoteTexts() {
    return (await getPlanDetail(services, planId)).notes.map(({ text }) => text);
  }

  return { services, note, listNoteTexts };
}

test('lists notes by their date, newest first', async () => {
  const { services, note, listNoteTexts } = await createPlanWithNote();

  await saveJournalNote(services, null, { ...note, noteDate: '2027-01-07', text: 'Pulling fur' });

  expect(await listNoteTexts()).toEqual(['Pulling fur', 'Eating well']);
});

test('refuses a new note after a downgrade', async () => {
  const { services, note } = await createPlanWithNote();
  await saveEntitlement(services, false);

  await expect(saveJournalNote(services, null, note)).rejects.toMatchObject({ failure: { limitKind: 'journalNotes' } });
});

test('edits a stored note after a downgrade', async () => {
  const { services, note, listNoteTexts } = await createPlanWithNote();
  await saveEntitlement(services, false);

  await saveJournalNote(services, note.id, { ...note, text: 'Off her food' });

  expect(await listNoteTexts()).toEqual(['Off her food']);
});

test.each([
  [{ text: ' ' }, 'required'],
  [{ noteDate: '2027-01-09' }, 'dateInFuture'],
])('refuses a note with %j', async (changes, code) => {
  const { services, note } = await createPlanWithNote();

  await expect(saveJournalNote(services, null, { ...note, ...changes })).rejects.toMatchObject({ failure: { code } });
});

test('deletes a note', async () => {
  const { services, note, listNoteTexts } = await createPlanWithNote();

  await deleteJournalNote(services, note.id);

  expect(await listNoteTexts()).toEqual([]);
});
