import type { TFunction } from 'i18next';

import { MODES, TEMPERATURE_BANDS, TERRAINS, type Mode, type TemperatureBand, type Terrain } from '@/domain/conditions';
import { DISTANCE_UNITS, type DistanceUnit } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { Option } from '@/ui/choice';

import { VEHICLE_ICONS } from './vehicle-icons';

export function getModeOptions(t: TFunction): Option<Mode>[] {
  return MODES.map((value) => ({ value, label: t(`conditions.modes.${value}`) }));
}

export function getTerrainOptions(t: TFunction): Option<Terrain>[] {
  return TERRAINS.map((value) => ({ value, label: t(`conditions.terrains.${value}`) }));
}

export function getTemperatureOptions(t: TFunction): Option<TemperatureBand>[] {
  return TEMPERATURE_BANDS.map((value) => ({ value, label: t(`conditions.temperatureBands.${value}`) }));
}

export function getDistanceUnitOptions(t: TFunction): Option<DistanceUnit>[] {
  return DISTANCE_UNITS.map((value) => ({ value, label: t(`units.${value}`) }));
}

export function getVehicleOptions(vehicles: readonly Vehicle[]): Option<string>[] {
  return vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicle.name, icon: VEHICLE_ICONS[vehicle.type] }));
}

export function getHomeOptions(t: TFunction): Option<boolean>[] {
  return [
    { value: true, label: t('charge.home') },
    { value: false, label: t('charge.public') },
  ];
}
