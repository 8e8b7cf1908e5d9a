export { StatementScreen as default } from '@/screens/statement/statement-screen';
