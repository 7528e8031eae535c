export { PlanEditScreen as default } from '../../screens/breeding/plan-edit-screen';
