import type { Formatter } from '@/i18n/formatter';

/** The text of the end odometer for the typed start and distance. Blank when either is not a number. */
export function getEndOdometerText(startText: string, distanceText: string, formatter: Formatter): string {
  const end = (formatter.parseInput(startText, 'odometer') ?? NaN) + (formatter.parseInput(distanceText) ?? NaN);
  return formatter.formatInput(end > 0 ? end : null, 'odometer');
}

/** The text of the distance between the typed odometers. Blank unless it is positive. */
export function getDistanceText(startText: string, endText: string, formatter: Formatter): string {
  const distance =
    (formatter.parseInput(endText, 'odometer') ?? NaN) - (formatter.parseInput(startText, 'odometer') ?? NaN);
  return formatter.formatInput(distance > 0 ? distance : null);
}
