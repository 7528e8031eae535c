export { MergeScreen as default } from '../../screens/merge/merge-screen';
