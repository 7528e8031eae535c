export { BackupDetailScreen as default } from '../../screens/backup/backup-detail-screen';
