export { PlanDetailScreen as default } from '../../screens/breeding/plan-detail-screen';
