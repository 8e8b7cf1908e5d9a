import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { usePorts } from '@/state/ports';
import type { PlotProps } from '@/ui/charts/plot-data';

/** Loads the chart library once, when the first chart is shown. Skia must be ready before it is imported. */
export function usePlot(): UseQueryResult<ComponentType<PlotProps>> {
  const { loadChartEngine } = usePorts();
  return useQuery({
    queryKey: ['plot'],
    queryFn: async () => {
      await loadChartEngine();
      const { Plot } = await import('@/ui/charts/plot');
      return Plot;
    },
    gcTime: Infinity,
    structuralSharing: false,
  });
}
