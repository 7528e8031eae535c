export { BackupCreateScreen as default } from '../../screens/backup/backup-create-screen';
