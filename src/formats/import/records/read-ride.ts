import { getTemperatureBand, MODES, TEMPERATURE_BANDS, TERRAINS, type RideConditions } from '@/domain/conditions';
import { MAX_ODOMETER_KM } from '@/domain/fields';
import { MAX_RIDE_KM, MAX_RIDE_WH } from '@/domain/ride';
import { roundHalfUp } from '@/domain/rounding';
import { roundKm, WH_PER_KWH } from '@/domain/units';

import { BOOLEAN_KEYWORDS, matchKeyword } from '../cells/keywords';
import { convertToNote } from '../cells/text';
import type { RowValues } from '../columns/row-values';
import { readReading } from './read-reading';
import type { RecordContent, SkipReason } from './record';

const MAX_ABSOLUTE_CELSIUS = 70;
const MAX_WH_PER_KM = MAX_RIDE_WH / MAX_RIDE_KM;

function readConditions(values: RowValues): RideConditions {
  const namedBand = values.getOption('temperature', TEMPERATURE_BANDS);
  const celsius = namedBand ? null : values.getNumber('temperature', -MAX_ABSOLUTE_CELSIUS, MAX_ABSOLUTE_CELSIUS);
  return {
    mode: values.getOption('mode', MODES),
    terrain: values.getOption('terrain', TERRAINS),
    temperatureBand: celsius === null ? namedBand : getTemperatureBand(celsius),
    hasWindOrRain: matchKeyword(BOOLEAN_KEYWORDS, values.getText('windOrRain')),
  };
}

function readEnergyWh(values: RowValues, distanceKm: number): number | null {
  const energyKwh = values.hasFuelVolume() ? null : values.getNumber('energy', -Infinity, MAX_RIDE_WH / WH_PER_KWH);
  // A downhill ride can gain energy. As when the battery rose, its efficiency is unknown.
  if (energyKwh !== null && energyKwh < 0) return null;
  if (energyKwh !== null && (energyKwh > 0 || values.isLiteral)) return roundHalfUp(energyKwh * WH_PER_KWH, 3);
  const whPerKm = values.getNumber('consumption', -Infinity, MAX_WH_PER_KM) ?? 0;
  return whPerKm > 0 ? roundHalfUp(whPerKm * distanceKm, 3) : null;
}

export function readRide(values: RowValues): RecordContent | SkipReason {
  const { traits, ignoredFields } = values;
  const statedKm = values.getNumber('distance', 0, Infinity);
  const startKm = values.getMeasurement('startOdometer', MAX_ODOMETER_KM - MAX_RIDE_KM);
  const endKm = values.getMeasurement('odometer', MAX_ODOMETER_KM);
  const odometerRiseKm = startKm === null || endKm === null ? null : roundKm(endKm - startKm);
  const distanceKm = statedKm ?? odometerRiseKm ?? 0;

  if (distanceKm <= 0 || distanceKm > MAX_RIDE_KM) {
    if (ignoredFields.includes('distance') || distanceKm < 0) return 'invalidNumber';
    // Odometers that do not describe one ride still say how far the vehicle had gone.
    if (statedKm === null && endKm !== null) return readReading(values);
    return distanceKm === 0 ? 'noDistance' : 'distanceTooLong';
  }

  const areOdometersReversed = odometerRiseKm !== null && odometerRiseKm < 0;
  if (areOdometersReversed) ignoredFields.push('startOdometer', 'odometer');
  const energyWh = readEnergyWh(values, distanceKm);
  const startPct = values.getMeasurement('startPct', 100);
  return {
    kind: 'rides',
    facts: {
      distanceKm,
      startOdometerKm: areOdometersReversed ? null : startKm,
      endOdometerKm: areOdometersReversed ? null : endKm,
      startPct: traits.hasChargingStop && energyWh === null ? null : startPct,
      // A ride can end on an empty battery, so 0 is a placeholder only without a start level.
      endPct: startPct === null ? values.getMeasurement('endPct', 100) : values.getNumber('endPct', 0, 100),
      measuredWh: traits.isEnergyEstimated ? null : energyWh,
      note: convertToNote(values.getText('note')),
      ...readConditions(values),
    },
    estimatedKwh: traits.isEnergyEstimated && energyWh !== null ? energyWh / WH_PER_KWH : null,
  };
}
