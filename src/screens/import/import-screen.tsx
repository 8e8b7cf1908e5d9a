import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/ui/async-content';
import { Screen } from '@/ui/screen';

import { ImportIntro } from './import-intro';
import { useImportFile } from './use-import-file';

const ImportReview = lazy(async () => ({ default: (await import('./import-review')).ImportReview }));

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { file, errorMessage, chooseFile } = useImportFile();
  return (
    <Screen kind="detail" title={t('importing.title')}>
      {file ? (
        <Suspense fallback={<Spinner />}>
          <ImportReview key={file.id} file={file} onChooseFile={chooseFile} />
        </Suspense>
      ) : (
        <ImportIntro errorMessage={errorMessage} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
