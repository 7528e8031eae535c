export { MilestoneListScreen as default } from '../../screens/milestones/milestone-list-screen';
