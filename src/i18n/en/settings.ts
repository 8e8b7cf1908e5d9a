export const settings = {
  title: 'Settings',
  saved: 'Settings saved',
  preferences: 'Units and language',
  distanceUnit: 'Distance unit',
  efficiencyUnit: 'Efficiency unit',
  language: 'Language',
  languages: { device: 'Automatic', en: 'English', de: 'Deutsch' },
  prices: 'Prices',
  currencyAndPrice: 'Currency and default price',
  currency: 'Currency',
  currencyHint: 'A three-letter code, such as EUR, GBP or USD.',
  currencyInvalid: 'Enter a three-letter code, such as EUR',
  defaultPrice: 'Default price per kWh',
  defaultPriceHint: 'Filled in for new home charges. Past charges keep their price.',
  relabelTitle: 'Change the currency to {{currency}}?',
  relabelMessage: 'Your amounts are relabelled, not converted: 10 {{from}} becomes 10 {{to}}.',
  relabelConfirm: 'Change currency',
  privacy: 'Your records are stored on this device only.',
} as const;

export const places = {
  title: 'Places and tariffs',
  detail: 'Night rates, fees, renaming and merging',
} as const;

export const tariff = {
  standard: 'Standard',
  rate: 'Rate',
  fees: 'Fees',
  sessionFee: 'Fee per charge',
} as const;
