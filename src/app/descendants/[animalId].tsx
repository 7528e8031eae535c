export { DescendantsScreen as default } from '../../screens/genetics/descendants-screen';
