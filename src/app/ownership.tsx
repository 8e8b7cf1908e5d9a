export { OwnershipScreen as default } from '@/screens/ownership/ownership-screen';
