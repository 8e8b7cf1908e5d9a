import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findFormat } from '@/formats/import/tables/table';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import type { ImportFile } from './use-import-file';

export function FileCard({ file: { name, tables } }: { file: ImportFile }): ReactNode {
  const { t } = useTranslation();
  const format = findFormat(tables);
  const hint = tables.map((table) => table.source?.layout.hint).find(Boolean);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FileSpreadsheet} />
        <Column gap="none" fills>
          <Text variant="strong">{name}</Text>
          {format && <Caption>{t('importing.recognised', { format: format.name })}</Caption>}
          {tables.some((table) => table.isGuessed) && <Caption>{t('importing.guessed')}</Caption>}
        </Column>
      </Row>
      {hint && <Text color="warning">{t(`importing.hints.${hint}`)}</Text>}
    </Card>
  );
}
