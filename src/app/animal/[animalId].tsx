export { AnimalDetailScreen as default } from '../../screens/animals/animal-detail-screen';
