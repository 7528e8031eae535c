export { NewTreeScreen as default } from '../../screens/trees/new-tree-screen';
