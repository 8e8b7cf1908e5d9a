import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { readVehicles } from '@/logbook/vehicles/read-vehicles';
import { useLogbook } from '@/state/logbook';
import { createQueryKey } from '@/state/query-client';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Caption } from '@/ui/text';
import { SPACE, useColors } from '@/ui/theme';

import { loadSampleGarage } from './load-sample-garage';

/** Offers the sample garage while the logbook has no vehicles, so it never mixes with the owner's records. */
export function SampleBar(): ReactNode {
  const logbook = useLogbook();
  const colors = useColors();
  const runWrite = useWrite();
  const [isLoading, setIsLoading] = useState(false);
  const vehicles = useQuery({
    queryKey: createQueryKey('live', readVehicles, []),
    queryFn: () => readVehicles(logbook),
  });

  async function loadSample(): Promise<void> {
    setIsLoading(true);
    await runWrite(loadSampleGarage);
    setIsLoading(false);
  }

  if (vehicles.data?.length !== 0) return null;
  return (
    <Row
      role="complementary"
      justify="space-between"
      wraps
      style={{ paddingHorizontal: SPACE.lg, backgroundColor: colors.accentTint }}
    >
      <Caption>Browser preview</Caption>
      <Button
        label={isLoading ? 'Loading…' : 'Load sample garage'}
        variant="plain"
        isDisabled={isLoading}
        onPress={loadSample}
      />
    </Row>
  );
}
