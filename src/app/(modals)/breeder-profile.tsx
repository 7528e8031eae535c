export { BreederProfileScreen as default } from '../../screens/export/breeder-profile-screen';
