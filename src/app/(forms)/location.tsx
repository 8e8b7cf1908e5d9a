export { LocationScreen as default } from '@/screens/locations/location-screen';
