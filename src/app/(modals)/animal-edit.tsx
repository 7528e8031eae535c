export { AnimalEditScreen as default } from '../../screens/animals/animal-edit-screen';
