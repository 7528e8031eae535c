export { SheetScreen as default } from '../../screens/shell/sheet-screen';
