export { SpeciesListScreen as default } from '../screens/species/species-list-screen';
