import { foldText } from './text';

/** Folded signs and names. A sign that several currencies share lists the most common one first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    r$: 'BRL',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY',
    '₩': 'KRW',
    '₹': 'INR',
    '₪': 'ILS',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₫': 'VND',
    '₱': 'PHP',
    '฿': 'THB',
    kr: 'SEK NOK DKK ISK',
    fr: 'CHF',
    sfr: 'CHF',
    zł: 'PLN',
    kc: 'CZK',
    ft: 'HUF',
    lei: 'RON',
  }),
);

const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
// An ISO 4217 code starts with the ISO 3166 code of its country.
const NATIONAL_CURRENCIES = (
  'AED ARS AUD BHD BRL CAD CHF CLP CNY COP CZK DKK GBP HKD HUF IDR ILS INR ISK JOD JPY KRW KWD KZT MAD MOP MXN MYR ' +
  'NOK NZD OMR PHP PLN QAR RON RSD RUB SAR SEK SGD THB TRY TWD UAH USD VND ZAR'
).split(' ');

/** Hundredths of the currency unit, as in `7.5p` or `ct/kWh`. */
export const MINOR_UNIT = /(?:^| )(?:p|pence|c|ct|cents?|rp|[oø]re|¢)(?: per kwh)?$/;

/** The ISO code that `text` names. A shared sign such as `$` means `logbookCurrency` where it can. */
export function findCurrency(text: string, logbookCurrency: string): string | undefined {
  const sign = foldText(text).replace(/[\s.]/g, '');
  const candidates = CURRENCIES_BY_SIGN.get(sign)?.split(' ');
  if (candidates) return candidates.includes(logbookCurrency) ? logbookCurrency : candidates[0];
  const code = sign.toUpperCase();
  return code === 'EUR' || code === logbookCurrency || NATIONAL_CURRENCIES.includes(code) ? code : undefined;
}

/** The first currency that is named in a header's `words`. */
export function findHeaderCurrency(words: string, logbookCurrency: string): string | undefined {
  return words
    .split(' ')
    .map((word) => findCurrency(word, logbookCurrency))
    .find(Boolean);
}

export function findCountryCurrency(countryCode: string): string | undefined {
  const code = countryCode.toUpperCase();
  return EURO_COUNTRIES.includes(code) ? 'EUR' : NATIONAL_CURRENCIES.find((currency) => currency.slice(0, 2) === code);
}
