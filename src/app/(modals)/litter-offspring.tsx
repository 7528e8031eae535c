export { LitterOffspringScreen as default } from '../../screens/litters/litter-offspring-screen';
