export { AnimalInbreedingScreen as default } from '../../screens/genetics/inbreeding-screens';
