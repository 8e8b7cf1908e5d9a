import { buildCharge, chargeSchema, keepDerivedCost, type Charge, type ChargeFacts } from '@/domain/charge';
import type { EntryInput } from '@/domain/entry';
import { buildChargeExpense } from '@/domain/expense';

import { resolveEntry, syncLinkedExpenses } from '../entries';
import type { Logbook } from '../logbook';
import type { Writer } from '../repository';
import { findRow, getRow, loadSettings } from '../rows';

export type ChargeInput = EntryInput & ChargeFacts;

/** Stores `charges`, and creates, updates or deletes the linked expense of each. */
export async function putCharges(writer: Writer, charges: readonly Charge[]): Promise<void> {
  await writer.putRows('charges', charges);
  await syncLinkedExpenses(writer, charges, buildChargeExpense);
}

export function saveCharge(logbook: Logbook, input: ChargeInput): Promise<Charge> {
  return logbook.runTransaction(async (writer) => {
    const vehicle = await getRow(writer, 'vehicles', input.vehicleId);
    const { currency } = await loadSettings(writer);
    const entry = await resolveEntry(writer, 'charges', input, logbook.getNow());
    const stored = await findRow(writer, 'charges', input.id);
    const charge = chargeSchema.parse(keepDerivedCost(buildCharge(entry, input, vehicle, currency), stored));
    await putCharges(writer, [charge]);
    return charge;
  });
}
