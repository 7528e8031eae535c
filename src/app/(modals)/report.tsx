export { ReportScreen as default } from '../../screens/export/report-screen';
