import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import type { ImportRequest } from '@/logbook/import/preview-import';
import { readVehicles } from '@/logbook/vehicles/read-vehicles';
import { useRead } from '@/state/use-read';
import { AsyncContent } from '@/ui/async-content';
import { Button } from '@/ui/button';
import { FormBody } from '@/ui/form-body';
import { hideToast } from '@/ui/toast';

import { FileCard } from './file-card';
import { ImportFooter } from './import-footer';
import { MappingCards } from './mapping-cards';
import { FirstRecordsCard, TotalsCard } from './preview-cards';
import { QuestionsCard } from './questions-card';
import { IgnoredValuesCard, SkippedRowsCard } from './skipped-cards';
import type { ImportFile } from './use-import-file';
import { useImportPreview } from './use-import-preview';
import { useRates } from './use-rates';

interface ImportReviewProps {
  file: ImportFile;
  onChooseFile(): void;
}

function ReviewForm({ file, vehicles, onChooseFile }: ImportReviewProps & { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [request, setRequest] = useState<ImportRequest>({
    tables: file.tables,
    answers: {},
    vehicleChoices: new Map(),
    originVehicleId: vehicleId,
  });
  const rates = useRates();
  const answers = { ...request.answers, rates: rates.values };
  const { result, fraction } = useImportPreview(file.id, { ...request, answers }, vehicles.length);
  // An earlier toast's Undo would cover the footer.
  useEffect(hideToast, []);

  function updateRequest(changes: Partial<ImportRequest>): void {
    setRequest((current) => ({ ...current, ...changes }));
  }

  return (
    <FormBody footer={<ImportFooter result={result} fraction={fraction} rates={rates} />}>
      <FileCard file={file} />
      <AsyncContent result={result}>
        {(preview) => (
          <>
            <QuestionsCard
              preview={preview}
              request={request}
              vehicles={vehicles}
              rates={rates}
              onChange={updateRequest}
            />
            <TotalsCard preview={preview} />
            <MappingCards tables={request.tables} onChange={(tables) => updateRequest({ tables })} />
            <FirstRecordsCard records={preview.newRecords} />
            <SkippedRowsCard rows={preview.skipped} fileName={file.name} />
            <IgnoredValuesCard records={preview.newRecords} fileName={file.name} />
          </>
        )}
      </AsyncContent>
      <Button label={t('importing.chooseAnother')} variant="plain" onPress={onChooseFile} />
    </FormBody>
  );
}

export function ImportReview(props: ImportReviewProps): ReactNode {
  return (
    <AsyncContent result={useRead(readVehicles)}>
      {(vehicles) => <ReviewForm {...props} vehicles={vehicles} />}
    </AsyncContent>
  );
}
