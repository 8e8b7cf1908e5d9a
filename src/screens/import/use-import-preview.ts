import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { previewImport, type ImportPreview, type ImportRequest } from '@/logbook/import/preview-import';
import { useLogbook } from '@/state/logbook';
import { createQueryKey } from '@/state/query-client';
import { createTimeSlicer } from '@/ui/time-slicer';

/**
 * Works out the preview again whenever `request` or `vehicleCount` changes, and abandons the previous run.
 * It shows no progress sheet, which would take the focus from the field that the owner is typing in.
 */
export function useImportPreview(
  fileId: string,
  request: ImportRequest,
  vehicleCount: number,
): { result: UseQueryResult<ImportPreview>; fraction: number } {
  const logbook = useLogbook();
  const [fraction, setFraction] = useState(0);
  const { tables, answers, vehicleChoices } = request;
  const mappings = tables.map((table) => table.mapping);
  const result = useQuery({
    queryKey: createQueryKey('snapshot', previewImport, [fileId, mappings, answers, [...vehicleChoices], vehicleCount]),
    queryFn({ signal }) {
      const yieldIfDue = createTimeSlicer(setFraction);
      return previewImport(logbook, request, async (completedFraction) => {
        await yieldIfDue(completedFraction);
        if (signal.aborted) throw new Error('The preview was superseded');
      });
    },
    placeholderData: keepPreviousData,
    // Comparing two previews would visit every record.
    structuralSharing: false,
  });
  return { result, fraction };
}
