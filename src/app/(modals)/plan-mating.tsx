export { PlanMatingScreen as default } from '../../screens/breeding/plan-mating-screen';
