export { PricesScreen as default } from '@/screens/settings/prices-screen';
