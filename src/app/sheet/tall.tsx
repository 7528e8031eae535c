export { TallSheetScreen as default } from '../../screens/shell/sheet-screen';
