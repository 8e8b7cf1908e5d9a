import { addDays } from '@/domain/calendar';
import { getTemperatureBand } from '@/domain/conditions';
import { convertBarsToPct, convertPctToBars } from '@/domain/gauge';

import { createRandom } from '../../dev/sample/random';
import { buildRides, buildVehicle } from './support';

const DEFAULT_SCENARIO = {
  vehicle: {},
  /** At a full battery and 20 °C, in normal mode. */
  trueRangeKm: 60,
  rideKm: 12,
  rideCount: 60,
  ridesPerDay: 2,
  /** The standard deviation of a ride's consumption. */
  deviation: 0.12,
  /** The rise in consumption per °C below 20. */
  coldSensitivity: 0.012,
  /** 182 moves the scenario to the southern hemisphere. */
  seasonOffsetDays: 0,
  isTemperatureLogged: false,
  modeFactors: { normal: 1 },
};

function readGauge({ gaugeBars }, batteryPct) {
  if (gaugeBars === null) return Math.round(batteryPct);
  return convertBarsToPct(convertPctToBars(batteryPct, gaugeBars), gaugeBars, batteryPct === 100);
}

/**
 * Simulates a log whose physics differ from the estimator's: temperature is continuous, and the gauge rounds.
 * `getTrueRangeKm` and `temperatureBand` describe an average day around `today`.
 */
export function simulateLog(seed, overrides) {
  const scenario = { ...DEFAULT_SCENARIO, ...overrides };
  const getRandom = createRandom(seed * 7919);
  const getNormal = () => Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const getMeanCelsius = (day) => 11 - 12 * Math.cos((2 * Math.PI * (day - 20 + scenario.seasonOffsetDays)) / 365);
  const getPctPerKm = (celsius, mode) =>
    (100 / scenario.trueRangeKm) *
    scenario.modeFactors[mode] *
    (1 + scenario.coldSensitivity * Math.max(0, 20 - celsius));

  const vehicle = buildVehicle(scenario.vehicle);
  const modes = Object.keys(scenario.modeFactors);
  const firstDay = Math.floor(getRandom() * 365);
  const getDay = (rideIndex) => firstDay + Math.floor(rideIndex / scenario.ridesPerDay);
  let batteryPct = 100;
  const facts = Array.from({ length: scenario.rideCount }, (_, index) => {
    const celsius = getMeanCelsius(getDay(index)) + 3 * getNormal();
    const mode = modes[Math.floor(getRandom() * modes.length)];
    const distanceKm = scenario.rideKm * (0.5 + getRandom());
    const noise = Math.exp(scenario.deviation * getNormal() - scenario.deviation ** 2 / 2);
    const usedPct = Math.min(100, distanceKm * getPctPerKm(celsius, mode) * noise);
    if (batteryPct - usedPct < 10 + 25 * getRandom()) batteryPct = 100;
    const startPct = readGauge(vehicle, batteryPct);
    batteryPct -= usedPct;
    const temperatureBand = scenario.isTemperatureLogged ? getTemperatureBand(celsius) : null;
    const date = addDays('2024-01-01', getDay(index));
    return { date, distanceKm, startPct, endPct: readGauge(vehicle, batteryPct), mode, temperatureBand };
  });

  const lastDay = getDay(scenario.rideCount);
  return {
    vehicle,
    rides: buildRides(vehicle, facts),
    today: addDays('2024-01-01', lastDay),
    temperatureBand: getTemperatureBand(getMeanCelsius(lastDay)),
    getTrueRangeKm: (mode) => 100 / getPctPerKm(getMeanCelsius(lastDay), mode),
  };
}
