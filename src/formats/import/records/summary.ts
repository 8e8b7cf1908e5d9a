import type { DateRange } from '@/domain/calendar';
import { getChargeCost } from '@/domain/charge';
import { castToMoney, type Money } from '@/domain/money';
import { WH_PER_KWH } from '@/domain/units';

import { RECORD_KINDS, type RecordKind } from '../fields';
import type { ImportRecord, RecordContent } from './record';

/** Null is unknown. An energy that depends on the vehicle's battery is unknown until the record is stored. */
export interface Amounts {
  distanceKm: number | null;
  energyKwh: number | null;
  cost: Money | null;
}

export interface ImportSummary {
  totals: Record<RecordKind, Amounts & { count: number }>;
  /** Null without records. */
  dateRange: DateRange | null;
}

export function getAmounts(content: RecordContent, currency: string): Amounts {
  switch (content.kind) {
    case 'rides': {
      const { distanceKm, measuredWh } = content.facts;
      return {
        distanceKm,
        energyKwh: measuredWh === null ? content.estimatedKwh : measuredWh / WH_PER_KWH,
        cost: null,
      };
    }
    case 'charges': {
      const { facts, estimatedKwh } = content;
      const energyKwh = facts.meteredKwh ?? estimatedKwh;
      const cost = energyKwh === null ? facts.statedTotal : getChargeCost(facts, energyKwh, currency);
      return { distanceKm: null, energyKwh, cost };
    }
    case 'readings':
      return { distanceKm: null, energyKwh: null, cost: null };
    case 'jobs':
      return { distanceKm: null, energyKwh: null, cost: content.facts.cost };
    case 'expenses':
      return { distanceKm: null, energyKwh: null, cost: content.facts.amount };
  }
}

export function summarizeRecords(records: readonly ImportRecord[], currency: string): ImportSummary {
  const totals = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, { count: 0, distanceKm: null, energyKwh: null, cost: null }]),
  ) as ImportSummary['totals'];
  let dateRange: DateRange | null = null;

  for (const { content, moment } of records) {
    const total = totals[content.kind];
    const { distanceKm, energyKwh, cost } = getAmounts(content, currency);
    total.count += 1;
    if (distanceKm !== null) total.distanceKm = (total.distanceKm ?? 0) + distanceKm;
    if (energyKwh !== null) total.energyKwh = (total.energyKwh ?? 0) + energyKwh;
    if (cost !== null) total.cost = castToMoney((total.cost ?? 0) + cost);

    dateRange ??= { from: moment.localDate, to: moment.localDate };
    if (moment.localDate < dateRange.from) dateRange.from = moment.localDate;
    if (moment.localDate > dateRange.to) dateRange.to = moment.localDate;
  }
  return { totals, dateRange };
}
