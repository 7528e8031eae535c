export { AnimalListScreen as default } from '../../screens/animals/animal-list-screen';
