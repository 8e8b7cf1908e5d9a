import { FUEL_VOLUME_UNIT } from '../cells/units';
import type { MappableField } from '../fields';

/** `serial` is a number in the range of spreadsheet dates or Unix times. */
export type ValueType = 'date' | 'serial' | 'time' | 'duration' | 'number' | 'text';

export interface GuessRule {
  field: MappableField;
  /** Most of the column's values must be of one of these types. */
  types: readonly ValueType[];
  /** Each must match the words of the header, followed by the unit of the cells, and by `money` for a currency. */
  required: readonly RegExp[];
  excluded?: readonly RegExp[];
  /** Must match at least one folded value. */
  value?: RegExp;
  /** A last resort, which never fills a gap in a declared format. */
  isWeak?: boolean;
}

const START =
  /start|begin|\bfrom\b|before|initial|anfang|\bvon\b|\bvor|debut|inici|inizi|depart|abfahrt|plug(?:ged)? in/;
const END =
  /\bend|ende\b|stop|finish|\bto\b|after|\bfin(?:al|e)?\b|\bbis\b|\bnach(?:her)?\b|arriv|ankunft|\beind|slut|unplug|plug(?:ged)? out/;
const DATE = /\bdat[aeo]\b|datum|fecha|\bday\b|\btag\b|\bwhen\b|time ?stamp|created|zeitpunkt/;
const TIME = /time|zeit|heure|\bhora\b|\bora\b|tijd|\btid\b/;
const DURATION =
  /durat|dauer|duree|duur|duraci|elapsed|(?:charg\w+|driving|travel|moving|ride|total) time|(?:lade|fahr)zeit/;
const LEVEL = /\bsoc\b|\bbat|akku|\baccu\b|lade(?:zu)?stand|\blevel\b|state of charge/;
const LEVEL_OR_PERCENT = new RegExp(`${LEVEL.source}|\\bpct\\b|percent|prozent|\\bcharge$`);
const NOT_LEVEL = /\bk?wh\b|\b12 v\b|volt|temp|health|\bsoh\b|capacity|gained|added|used|money/;
const ODOMETER = /\bodo|mileage|(?:km|kilometer|tacho|teller) ?stand|\btacho|(?:k|qu)ilometra|compteur|matarstallning/;
const DISTANCE = /dist|strecke|entfernung|afstand|stracka|gefahren|driven|ridden|\btrip\b|\blength\b/;
const DISTANCE_UNIT = /\b(?:kms?|kilomet(?:er|re)s?|mi|miles?|meilen)\b/;
const NOT_DISTANCE =
  /\bper\b|range|reichweite|autonomie|speed|autopilot|elevation|\b(?:id|no|nr|number|time|k?wh|cost)\b|durat/;
const ENERGY = /\bk?wh\b|energ/;
const RATE = /\b(?:per|pro|je|par|por)\b|\brate\b|tarif|\bunit (?:price|cost)|\b100\b/;
const MONEY =
  /cost|price|preis|kost|prix|prijs|\bpris|precio|prezzo|cout|custo\b|koszt|\bcena\b|hinta|paid|bezahlt|spent|betrag|bedrag|montant|importe|money/;
const NOT_ENERGY =
  /meter|z(?:a|ae)hler|compteur|capacity|kapazitat|average|\bavg\b|efficien|anteil|entlad|\bseit\b|regen|\b(?:km|mi)\b/;
const PARTIAL = /night|\bday\b|peak|home|public|solar|\bpv\b|\bakku\b|grid|\bnetz\b|green|loss|verlust|start|\bend\b/;
const NOT_COST =
  /reference|sav(?:ed|ing)|erspar|\bexcl?\b|\bnet(?:to)?\b|^(?:vat|tax|mwst)\b|petrol|cumul|running|balance/;
const TOTAL = /tota+l|gesamt|\bsumme?\b|\bincl?\b|gross|brutto/;
const FUEL_NAME =
  /^(?:petrol|gasoline|gasolina|diesel|benzine?|unleaded|super|e10|lpg|l|lit(?:er|re)s?|gal|gallons?)(?: \d+)?$/;
const PERSONAL = /\b(?:id|uid|rfid|card|driver|user|owner|lat|latitude|lon|lng|longitude|coordinates|gps)\b/;
const ONE_WORD = /^\S+$/;
const FRACTION = /^(?:0\.\d+|1)$/;

const NUMBER = ['number', 'serial'] as const;
const TEXT = ['text'] as const;

/** In order of confidence. A rule applies when its field and its column are both still free. */
export const GUESS_RULES: readonly GuessRule[] = [
  { field: 'date', types: ['date'], required: [START] },
  { field: 'date', types: ['date', 'serial'], required: [DATE], excluded: [END] },
  { field: 'date', types: ['date'], required: [], excluded: [END] },
  { field: 'date', types: ['date'], required: [] },
  { field: 'date', types: ['serial'], required: [/^start(?:ed)?$|time|zeit/], excluded: [END, DURATION] },
  { field: 'end', types: ['date', 'time'], required: [END] },
  { field: 'time', types: ['time'], required: [START] },
  { field: 'duration', types: ['time', 'duration', 'number'], required: [DURATION] },
  { field: 'time', types: ['time'], required: [TIME] },

  { field: 'startPct', types: NUMBER, required: [START, LEVEL_OR_PERCENT], excluded: [NOT_LEVEL] },
  { field: 'endPct', types: NUMBER, required: [END, LEVEL_OR_PERCENT], excluded: [NOT_LEVEL] },
  { field: 'endPct', types: NUMBER, required: [LEVEL], excluded: [NOT_LEVEL] },
  { field: 'startOdometer', types: NUMBER, required: [START, ODOMETER] },
  { field: 'startOdometer', types: NUMBER, required: [START, DISTANCE_UNIT], excluded: [NOT_DISTANCE] },
  { field: 'odometer', types: NUMBER, required: [END, ODOMETER] },
  { field: 'odometer', types: NUMBER, required: [END, DISTANCE_UNIT], excluded: [NOT_DISTANCE, DISTANCE] },
  { field: 'odometer', types: NUMBER, required: [ODOMETER], excluded: [NOT_DISTANCE, DISTANCE] },
  { field: 'distance', types: NUMBER, required: [DISTANCE, DISTANCE_UNIT], excluded: [NOT_DISTANCE] },
  { field: 'distance', types: NUMBER, required: [DISTANCE], excluded: [NOT_DISTANCE, /^trip$/] },
  { field: 'distance', types: NUMBER, required: [DISTANCE_UNIT], excluded: [NOT_DISTANCE] },
  { field: 'distance', types: NUMBER, required: [/^(?:trip|mileage)$/], isWeak: true },
  // A workbook keeps the percent sign in the cell's format, and 80% as 0.8.
  { field: 'startPct', types: NUMBER, required: [START, ONE_WORD], excluded: [ENERGY], value: FRACTION, isWeak: true },
  { field: 'endPct', types: NUMBER, required: [END, ONE_WORD], excluded: [ENERGY], value: FRACTION, isWeak: true },

  { field: 'price', types: NUMBER, required: [MONEY, /\bkwh\b|\bunit\b/], excluded: [NOT_COST, TOTAL] },
  { field: 'price', types: NUMBER, required: [/^(?:unit )?rate\b|tarif|strompreis/], excluded: [/\bkw\b/] },
  { field: 'cost', types: NUMBER, required: [MONEY, TOTAL], excluded: [RATE, NOT_COST] },
  { field: 'cost', types: NUMBER, required: [MONEY], excluded: [RATE, NOT_COST, /^pr/] },
  { field: 'energy', types: NUMBER, required: [ENERGY], excluded: [RATE, MONEY, NOT_ENERGY, PARTIAL] },
  { field: 'energy', types: NUMBER, required: [ENERGY], excluded: [RATE, MONEY, NOT_ENERGY], isWeak: true },
  { field: 'energy', types: NUMBER, required: [/charge amount|charged|lademenge|\bgeladen/], excluded: [MONEY, /pct/] },
  // Mapping a volume makes its rows skip as fuel, where they would otherwise come in as expenses.
  { field: 'energy', types: NUMBER, required: [FUEL_VOLUME_UNIT], excluded: [RATE], isWeak: true },
  {
    field: 'cost',
    types: NUMBER,
    required: [/amount|^(?:tota+le?|sum(?:m[ae])?|gesamt|gross|brutto)$|\bfees?\b|^expense|^debit$/],
    excluded: [ENERGY, NOT_COST],
  },
  { field: 'cost', types: NUMBER, required: [MONEY], excluded: [RATE, NOT_COST] },
  { field: 'price', types: NUMBER, required: [MONEY, /^pr/], excluded: [RATE, NOT_COST], isWeak: true },
  {
    field: 'temperature',
    types: NUMBER,
    required: [/\btemp(?:eratur\w*)?\b/],
    excluded: [LEVEL, /motor|inside|cabin/],
  },
  { field: 'windOrRain', types: ['text', 'number'], required: [/^(?:wind or rain|rain|wet)$/] },

  { field: 'fuel', types: TEXT, required: [/fuel|kraftstoff|\bunit\b|einheit|type/], value: FUEL_NAME },
  { field: 'fuel', types: TEXT, required: [/fuel|kraftstoff|^unit$|einheit/], value: /^(?:ele[ck]tr|strom$|kwh$)/ },
  { field: 'currency', types: TEXT, required: [/currency|wa?e?hrung|devise|valuta|moneda/] },
  {
    field: 'vehicle',
    types: TEXT,
    required: [/^(?:vehicle|car|e? ?bike|fahrzeug|auto|voertuig|vehicule|vin)(?: name)?$/],
  },
  { field: 'mode', types: TEXT, required: [/\bmode\b|modus/] },
  { field: 'terrain', types: TEXT, required: [/terrain|gelande/] },
  { field: 'locationType', types: TEXT, required: [/\btyp|\bkind\b|\bhome\b/], value: /^(?:home|public|ac|dc)$/ },
  {
    field: 'location',
    types: TEXT,
    required: [
      /locati|place|station|\bsite\b|where|charger|charg\w+ point|\b(?:lade|stand)?ort\b|ladepunkt|lieu|lugar|luogo|^(?:wo|plats|sted)$/,
    ],
    excluded: [PERSONAL, /\btyp/],
  },
  {
    field: 'category',
    types: TEXT,
    required: [/[ck]ategor|\btype?\b|\bkind\b|\b(?:kosten)?art\b/],
    excluded: [/payment/],
  },
  {
    field: 'title',
    types: TEXT,
    required: [
      /descri|beschreib|bezeichn|tit(?:le|el)|\bitem\b|\bwhat\b|service|\bwork\b|\bjob\b|arbeit|maint|repair|wartung|^expense$/,
    ],
  },
  {
    field: 'note',
    types: TEXT,
    required: [/\bnot[ae]s?\b|comment|remark|memo|notiz|merk[ui]ng|kommentar|purpose|zweck|^route$/],
  },
];

export const CONSUMPTION_RULE: GuessRule = {
  field: 'consumption',
  types: NUMBER,
  required: [/\b(?:kwh per 100|wh per) (?:km|mi)|\b(?:km|mi?|miles) per kwh\b/],
};

/** A bare quantity can be read as energy only where a fuel column tells kWh from litres. */
export const FUEL_QUANTITY_RULE: GuessRule = {
  field: 'energy',
  types: NUMBER,
  required: [/quantity|\bqty\b|volume|menge|amount/],
};
