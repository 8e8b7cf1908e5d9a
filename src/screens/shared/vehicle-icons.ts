import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Scooter from 'lucide-react-native/icons/scooter';

import type { VehicleType } from '@/domain/vehicle';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  ebike: Bike,
  scooter: Scooter,
  car: Car,
  motorcycle: Motorbike,
  other: PlugZap,
};
