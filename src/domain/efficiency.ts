import type { LocalDate } from './calendar';
import { sumBy } from './collections';

/** Energy and distance that come from the same records. */
export interface EfficiencySample {
  localDate: LocalDate;
  energyWh: number;
  distanceKm: number;
}

export interface Efficiency {
  /** `levels` is the drop between charges. `plug` is charged energy, which includes charging losses. */
  source: 'rides' | 'levels' | 'plug';
  whPerKm: number;
  samples: EfficiencySample[];
}

const MIN_PLUG_LEG_COUNT = 2;
const REPRESENTATIVE_SHARE = 0.5;

function sumDistanceKm(samples: readonly EfficiencySample[]): number {
  return sumBy(samples, (sample) => sample.distanceKm);
}

/** Total energy over total distance, or null when `samples` cover no distance. */
export function getPooledWhPerKm(samples: readonly EfficiencySample[]): number | null {
  const distanceKm = sumDistanceKm(samples);
  return distanceKm > 0 ? sumBy(samples, (sample) => sample.energyWh) / distanceKm : null;
}

export function isRepresentative(samples: readonly EfficiencySample[], distanceKm: number): boolean {
  return sumDistanceKm(samples) >= distanceKm * REPRESENTATIVE_SHARE;
}

/** Takes the most direct source that covers at least half as much distance as the widest one. */
export function selectEfficiency(samplesBySource: Record<Efficiency['source'], EfficiencySample[]>): Efficiency | null {
  const sources: Efficiency['source'][] = ['rides', 'levels'];
  if (samplesBySource.plug.length >= MIN_PLUG_LEG_COUNT) sources.push('plug');
  const widestKm = Math.max(...sources.map((source) => sumDistanceKm(samplesBySource[source])));

  for (const source of sources) {
    const samples = samplesBySource[source];
    const whPerKm = getPooledWhPerKm(samples);
    if (whPerKm !== null && isRepresentative(samples, widestKm)) return { source, whPerKm, samples };
  }
  return null;
}
