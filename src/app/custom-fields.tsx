export { CustomFieldListScreen as default } from '../screens/custom-fields/custom-field-list-screen';
