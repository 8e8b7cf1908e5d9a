export { ReadingsScreen as default } from '@/screens/reading/readings-screen';
