export { ReadingScreen as default } from '@/screens/reading/reading-screen';
