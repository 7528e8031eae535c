export { SpeciesEditScreen as default } from '../screens/species/species-edit-screen';
