export { PhotoOrderScreen as default } from '../screens/photos/photo-order-screen';
