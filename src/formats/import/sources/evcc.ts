import type { Format, Layout } from '../format';
import type { Header } from '../tables/header';

const NAMED_LAYOUT: Layout = {
  kind: 'charges',
  signature: ['Created|Startzeit|Aangemaakt', 'Charging point|Loadpoint|Ladepunkt|Oplaadpunt|Laadpunt'],
  columns: {
    date: 'Created|Startzeit|Aangemaakt',
    end: 'Finished|Endzeit|Beëindigd',
    location: 'Charging point|Loadpoint|Ladepunkt|Oplaadpunt|Laadpunt',
    vehicle: 'Vehicle|Fahrzeug|Voertuig',
    odometer: 'Mileage|Odometer|Kilometerstand',
    energy: 'Energy|Charged energy|Energie',
    startPct: 'SoC start|Ladestand Start',
    endPct: 'SoC end|Ladestand Ende',
    cost: 'Cost|Price|Kosten|Preis|Prijs',
    price: 'Price/kWh|Cost/kWh|Preis/kWh|Kosten/kWh|Prijs/kWh',
  },
  getRowTraits: () => ({ isHome: true }),
};

/** The energy follows the odometer and the two meter readings. */
function findEnergyColumn(headers: Header[]): number {
  const units = headers.slice(5, 9).map((header) => header.qualifier.toLowerCase());
  return units.join() === 'km,kwh,kwh,kwh' ? 8 : -1;
}

function findPriceColumn(headers: Header[]): number {
  return headers.findIndex((header) => header.words.includes('per kwh'));
}

/** evcc translates its header into some thirty languages, but keeps the order and the units. */
const TRANSLATED_LAYOUT: Layout = {
  ...NAMED_LAYOUT,
  signature: [findEnergyColumn, findPriceColumn],
  columns: {
    ...NAMED_LAYOUT.columns,
    date: 0,
    end: 1,
    location: 2,
    vehicle: 4,
    odometer: 5,
    energy: findEnergyColumn,
    cost: (headers) => findPriceColumn(headers) - 1,
    price: findPriceColumn,
  },
};

export const evcc: Format = { id: 'evcc', name: 'evcc', layouts: [NAMED_LAYOUT, TRANSLATED_LAYOUT] };
