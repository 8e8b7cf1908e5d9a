import type { ExpenseCategory } from '@/domain/expense';

import type { RecordKind } from '../fields';
import { foldText } from './text';

/** Patterns for folded text, each with its meaning. The first match wins. */
type Keywords<Value> = readonly (readonly [RegExp, Value])[];

export function matchKeyword<Value>(keywords: Keywords<Value>, text: string): Value | null {
  if (text === '') return null;
  const folded = foldText(text).replace(/\.$/, '');
  return keywords.find(([pattern]) => pattern.test(folded))?.[1] ?? null;
}

export const BOOLEAN_KEYWORDS: Keywords<boolean> = [
  [/^(?:1(?:[.,]0+)?|true|yes|y|x|ja|wahr)$/, true],
  [/^(?:0(?:[.,]0+)?|false|no|n|nein|falsch)$/, false],
];

export const IS_HOME_KEYWORDS: Keywords<boolean> = [
  [/^(?:(?:at )?home(?: charg\w+)?|zu ?hause|daheim|thuis|maison|domicile|casa|hemma|hjemme)$/, true],
  [/^(?:public|offentlich|dc)\b|supercharger/, false],
];

export const KIND_KEYWORDS: Keywords<RecordKind> = [
  [/^(?:rides?|trips?|drives?|journeys?|fahrt)$/, 'rides'],
  [/^(?:(?:home |public |fast )?charg(?:e|ing)|laden|ladung|ladevorgang)$/, 'charges'],
  [/^(?:readings?|odometer)$/, 'readings'],
  [/^(?:service|maintenance|repair|wartung|reparatur)$/, 'jobs'],
  [/^(?:expenses?|insurance|parking|tax|ausgabe|versicherung)$/, 'expenses'],
];

export const CATEGORY_KEYWORDS: Keywords<ExpenseCategory> = [
  [/insur|versicher|assurance|seguro|verzeker|assicura/, 'insurance'],
  [/\bpark(?!ing brake)|\btolls?\b|maut|\btax|steuer\b|\bfines?\b|wash\b|wasche/, 'other'],
  [/repair|repara|ripara|puncture/, 'repair'],
  [/\bparts?\b|accessor|tuning|ersatzteil|zubehor|\bcable|kabel|\bcharger\b/, 'parts'],
  [/charging|electricity|\blade|strom/, 'charging'],
  [/servi[cz]|maint|inspe[ck]|wartung|entretien|onderhoud|manuten|manten|revis/, 'maintenance'],
  [/\bt[iy]res?\b|reifen|brake|brems|\bchain|kette|wiper|filter|\boil\b|\bmot\b|\btuv\b|supervisory/, 'maintenance'],
];

/** The kinds of cost row that are not running costs. */
export const NON_EXPENSE_KEYWORDS: Keywords<'purchasePrice' | 'income' | 'reminder' | 'template'> = [
  [/purchase price|^(?:(?:vehicle|car|e?-?bike|scooter) )?purchase$/, 'purchasePrice'],
  [/kaufpreis|^(?:fahrzeug|auto)?kauf$|^anschaffung|prix d.achat|precio de compra/, 'purchasePrice'],
  [/^(?:income|einnahmen?|sales? price|selling price)$/, 'income'],
  [/^(?:reminder|erinnerung)\b/, 'reminder'],
  [/^(?:template|vorlage)$/, 'template'],
];

const ELECTRICITY = /ele[ck]?t+r|strom|stroom|kwh|\b(?:ac|dc|ev|el|prad)\b|sahko|электр/;
const TOTAL = /\b(?:(?:sub)?tota+l[se]?|sum|summa|(?:zwischen|gesamt)?summe|(?:ins)?gesamt|average|durchschnitt)\b/;
const PERIOD =
  'grand|month(?:ly)?|year(?:ly)?|\\d{4}|jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz|apr(?:il)?|ma[iy]|' +
  'jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?';
const TOTAL_LABEL = new RegExp(
  `^(?:(?:${PERIOD}) )*(?:(?:sub)?totals?|(?:zwischen|gesamt)?summe|gesamt)(?: (?:${PERIOD}))*:?$`,
  'i',
);

export function isElectricity(fuelName: string): boolean {
  return ELECTRICITY.test(foldText(fuelName));
}

export function isFreeLabel(text: string): boolean {
  return /^(?:free|gratis|gratuit|kostenlos|umsonst)$/i.test(text);
}

/** True for `Subtotal` or `January total`, but not for text that merely contains such a word. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(text);
}

export function mentionsTotal(text: string): boolean {
  return TOTAL.test(foldText(text));
}
