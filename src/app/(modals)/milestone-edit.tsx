export { MilestoneEditScreen as default } from '../../screens/milestones/milestone-edit-screen';
