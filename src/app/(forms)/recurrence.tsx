export { RecurrenceScreen as default } from '@/screens/expense/recurrence-screen';
