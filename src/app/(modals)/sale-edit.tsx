export { SaleEditScreen as default } from '../../screens/sales/sale-edit-screen';
