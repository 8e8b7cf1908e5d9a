export { RangeScreen as default } from '@/screens/range/range-screen';
