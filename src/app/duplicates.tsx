export { DuplicatesScreen as default } from '../screens/merge/duplicates-screen';
