export { TreeListScreen as default } from '../../screens/trees/tree-list-screen';
