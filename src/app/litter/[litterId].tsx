export { LitterDetailScreen as default } from '../../screens/litters/litter-detail-screen';
