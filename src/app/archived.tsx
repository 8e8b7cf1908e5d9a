export { ArchivedScreen as default } from '@/screens/garage/archived-screen';
