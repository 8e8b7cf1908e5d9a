export { SavingsScreen as default } from '@/screens/savings/savings-screen';
