export { CustomFieldEditScreen as default } from '../../screens/custom-fields/custom-field-edit-screen';
