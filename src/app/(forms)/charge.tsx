export { ChargeScreen as default } from '@/screens/charge/charge-screen';
