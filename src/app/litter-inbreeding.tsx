export { LitterInbreedingScreen as default } from '../screens/genetics/inbreeding-screens';
