import type { Mode, Terrain } from '@/domain/conditions';
import type { LocalTime } from '@/domain/moment';
import type { LocationUpdate } from '@/logbook/locations/update-location';
import type { VehicleInput } from '@/logbook/vehicles/add-vehicle';

export interface SampleTrip {
  /** 0 is Sunday. */
  weekdays: number[];
  probability: number;
  times: LocalTime[];
  distanceKm: number;
  mode: Mode;
  terrain: Terrain;
  note?: string;
}

export interface SampleLocation {
  locationLabel: string;
  isHome: boolean;
  pricePerKwh: number;
  /** Metered energy over the energy that reaches the battery. Null when the location has no meter. */
  meterRatio: number | null;
}

export interface SampleProfile {
  vehicle: Omit<VehicleInput, 'id'>;
  odometerKm: number;
  whPerKm: number;
  chargeBelowPct: number;
  chargeToPct: number;
  trips: SampleTrip[];
  home: SampleLocation;
  away: SampleLocation;
}

const WORKDAYS = [1, 2, 3, 4, 5];
const SHED: SampleLocation = { locationLabel: 'Shed', isHome: true, pricePerKwh: 0.285, meterRatio: null };
const OFFICE: SampleLocation = { locationLabel: 'Office', isHome: false, pricePerKwh: 0, meterRatio: null };

export const SAMPLE_PROFILES: SampleProfile[] = [
  {
    vehicle: { name: 'Commuter', type: 'ebike', capacityKwh: 0.625, ratedRangeKm: 90, healthPct: 94 },
    odometerKm: 1240,
    whPerKm: 7.9,
    chargeBelowPct: 52,
    chargeToPct: 100,
    trips: [
      {
        weekdays: WORKDAYS,
        probability: 0.62,
        times: ['08:05', '17:35'],
        distanceKm: 11.4,
        mode: 'normal',
        terrain: 'mixed',
      },
      {
        weekdays: [0],
        probability: 0.3,
        times: ['10:30'],
        distanceKm: 31,
        mode: 'sport',
        terrain: 'hilly',
        note: 'Ridge loop',
      },
      {
        weekdays: [6],
        probability: 0.4,
        times: ['09:40'],
        distanceKm: 6.2,
        mode: 'eco',
        terrain: 'flat',
        note: 'Market',
      },
    ],
    home: SHED,
    away: OFFICE,
  },
  {
    vehicle: { name: 'Family car', type: 'car', capacityKwh: 64, usablePct: 94, ratedRangeKm: 420, healthPct: 97 },
    odometerKm: 26_300,
    whPerKm: 142,
    chargeBelowPct: 32,
    chargeToPct: 80,
    trips: [
      {
        weekdays: [2, 4, 6],
        probability: 0.8,
        times: ['09:15', '15:50'],
        distanceKm: 27,
        mode: 'normal',
        terrain: 'mixed',
      },
      {
        weekdays: [0],
        probability: 0.28,
        times: ['08:45', '18:10'],
        distanceKm: 148,
        mode: 'normal',
        terrain: 'flat',
        note: 'To the coast',
      },
    ],
    home: { locationLabel: 'Driveway', isHome: true, pricePerKwh: 0.285, meterRatio: 1.1 },
    away: { locationLabel: 'Ring road', isHome: false, pricePerKwh: 0.59, meterRatio: 1.03 },
  },
  {
    vehicle: { name: 'Station scooter', type: 'scooter', capacityKwh: 0.446, ratedRangeKm: 45, healthPct: 88 },
    odometerKm: 310,
    whPerKm: 14.5,
    chargeBelowPct: 45,
    chargeToPct: 100,
    trips: [
      {
        weekdays: WORKDAYS,
        probability: 0.25,
        times: ['07:30', '18:20'],
        distanceKm: 3.4,
        mode: 'sport',
        terrain: 'flat',
      },
    ],
    home: SHED,
    away: OFFICE,
  },
];

export const SAMPLE_TARIFF: LocationUpdate = {
  label: 'Driveway',
  newLabel: 'Driveway',
  prices: {
    basePricePerKwh: 0.285,
    rates: [{ name: 'Night', pricePerKwh: 0.16, startTime: '23:00', endTime: '06:00', weekdays: [0, ...WORKDAYS, 6] }],
    sessionFee: null,
    feePerMinute: null,
  },
};
