export { RenameTreeScreen as default } from '../../screens/trees/rename-tree-screen';
