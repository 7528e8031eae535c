export { JournalNoteScreen as default } from '../../screens/breeding/journal-note-screen';
