export { FittedSheetScreen as default } from '../../screens/shell/sheet-screen';
