export const statistics = { title: 'Statistics' } as const;

export const period = {
  label: 'Period',
  otherLabel: 'Other period',
  kinds: {
    days30: '30 days',
    days90: '90 days',
    days365: 'Year',
    all: 'All',
    other: 'Other',
    month: 'Month',
    year: 'Calendar year',
    custom: 'Dates',
  },
  from: 'From',
  to: 'To',
  previous: { month: 'Previous month', year: 'Previous year' },
  next: { month: 'Next month', year: 'Next year' },
} as const;

export const charts = {
  description: 'Chart: {{title}}. {{values}}',
  failed: 'This chart could not be drawn.',
} as const;

export const report = { failed: 'The export failed. Your records are unchanged.' } as const;
