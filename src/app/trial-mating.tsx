export { TrialMatingScreen as default } from '../screens/genetics/inbreeding-screens';
