export { RecoveryCodeScreen as default } from '../../screens/paywall/recovery-code-screen';
