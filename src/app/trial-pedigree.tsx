export { TrialPedigreeScreen as default } from '../screens/pedigree/trial-pedigree-screen';
