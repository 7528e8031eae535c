export { DeleteTreeScreen as default } from '../../screens/trees/delete-tree-screen';
