export { PedigreeScreen as default } from '../../screens/pedigree/pedigree-screen';
