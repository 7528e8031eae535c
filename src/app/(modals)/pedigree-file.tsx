export { PedigreeFileScreen as default } from '../../screens/transfer/pedigree-file-screen';
