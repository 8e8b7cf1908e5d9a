export { VehicleDetailScreen as default } from '@/screens/vehicle-detail/vehicle-detail-screen';
