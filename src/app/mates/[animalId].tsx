export { MatesScreen as default } from '../../screens/genetics/mates-screen';
