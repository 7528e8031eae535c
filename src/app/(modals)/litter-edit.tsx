export { LitterEditScreen as default } from '../../screens/litters/litter-edit-screen';
