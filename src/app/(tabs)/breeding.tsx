export { BreedingScreen as default } from '../../screens/breeding/breeding-screen';
