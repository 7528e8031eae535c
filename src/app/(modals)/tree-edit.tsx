export { EditTreeScreen as default } from '../../screens/trees/edit-tree-screen';
