import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/state/settings';

import type { Form } from '../form/use-zod-form';
import type { RideOutput, RideValues } from './ride-schema';

/** Fills the end odometer from the distance, or the distance from the end odometer. */
export function useLinkedDistance({ control, setValue, getFieldState }: Form<RideValues, RideOutput>): void {
  const formatter = useFormatter();
  const [leadingField, startText, distanceText, endText] = useWatch({
    control,
    name: ['leadingField', 'startOdometerKm', 'distanceKm', 'endOdometerKm'],
  });

  useEffect(() => {
    function fillField(name: 'distanceKm' | 'endOdometerKm', value: number): void {
      const text = formatter.formatInput(value > 0 ? value : null, name === 'distanceKm' ? 'general' : 'odometer');
      setValue(name, text, { shouldValidate: getFieldState(name).invalid });
    }
    const start = formatter.parseInput(startText, 'odometer') ?? NaN;
    if (leadingField === 'distanceKm') fillField('endOdometerKm', start + (formatter.parseInput(distanceText) ?? NaN));
    if (leadingField === 'endOdometerKm' && !Number.isNaN(start))
      fillField('distanceKm', (formatter.parseInput(endText, 'odometer') ?? NaN) - start);
  }, [formatter, setValue, getFieldState, leadingField, startText, distanceText, endText]);
}
