import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { assignColumn, MAPPABLE_FIELDS, RECORD_KINDS, type MappableField, type Mapping } from '@/formats/import/fields';
import { sampleColumn, type Table } from '@/formats/import/tables/table';
import { joinDetails } from '@/i18n/formatter';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Disclosure } from '@/ui/disclosure';
import { Select } from '@/ui/select';

/** The first items of `MAPPABLE_FIELDS` are shown even when they have no column. */
const ESSENTIAL_FIELD_COUNT = 2;
const EXAMPLE_ROW_COUNT = 50;
const MAX_EXAMPLE_LENGTH = 24;
/** The option of a field that is the sum of several columns. */
const SUM_OF_COLUMNS = -1;

function truncateExample(text: string): string {
  return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

interface MappingCardProps {
  table: Table;
  isOnlyTable: boolean;
  onChange(mapping: Mapping): void;
}

function MappingCard({ table, isOnlyTable, onChange }: MappingCardProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, headers, rows, mapping } = table;
  // Fields keep their position while they are edited.
  const [initialColumns] = useState(mapping.columns);
  const fields: readonly MappableField[] = mapping.kind ? MAPPABLE_FIELDS[mapping.kind] : [];
  const mainFields = fields.filter((field, index) => index < ESSENTIAL_FIELD_COUNT || initialColumns[field]);
  const otherFields = fields.filter((field) => !mainFields.includes(field));

  const kindOptions = [
    ...RECORD_KINDS.map((value) => ({ value, label: t(`transfer.kinds.${value}`) })),
    { value: 'mixed' as const, label: t('importMapping.mixed') },
    { value: null, label: t('importQuestions.leaveOut') },
  ];
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  const columnOptions = [
    { value: null, label: t('importMapping.notUsed') },
    ...headers.map((header, index) => ({
      value: index,
      label: joinDetails(
        header.text || t('importMapping.column', { number: index + 1 }),
        truncateExample(String(sampleColumn(exampleRows, index, 1))),
      ),
    })),
  ];

  function renderField(field: MappableField): ReactNode {
    const indexes = mapping.columns[field] ?? [];
    const isSum = indexes.length > 1 && !table.source;
    const sumOption = { value: SUM_OF_COLUMNS, label: indexes.map((index) => headers[index]?.text).join(' + ') };
    return (
      <Select
        key={field}
        label={t(
          mapping.kind === 'readings' && field === 'endPct' ? 'common.battery' : `importMapping.fields.${field}`,
        )}
        options={isSum ? [sumOption, ...columnOptions] : columnOptions}
        value={isSum ? SUM_OF_COLUMNS : (indexes[0] ?? null)}
        onChange={(index) => index !== SUM_OF_COLUMNS && onChange(assignColumn(mapping, field, index))}
      />
    );
  }

  return (
    <Card
      title={t('importMapping.title')}
      detail={isOnlyTable ? undefined : t('importMapping.position', { sheet: sheet.name, line: rows[0]?.line ?? 1 })}
    >
      <Select
        label={t('importMapping.kind')}
        options={kindOptions}
        value={mapping.kind}
        onChange={(kind) => onChange({ ...mapping, kind })}
      />
      {mainFields.map(renderField)}
      {otherFields.length > 0 && <Disclosure>{otherFields.map(renderField)}</Disclosure>}
    </Card>
  );
}

/** Open for a guessed mapping, and folded for a recognised file. */
export function MappingCards({
  tables,
  onChange,
}: {
  tables: readonly Table[];
  onChange(tables: Table[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(tables.some((table) => table.isGuessed));
  if (!isOpen)
    return <Button label={t('importMapping.adjust')} icon={Columns3} variant="plain" onPress={() => setIsOpen(true)} />;
  return tables.map((table, index) => (
    <MappingCard
      key={index}
      table={table}
      isOnlyTable={tables.length === 1}
      onChange={(mapping) => onChange(tables.map((other) => (other === table ? { ...table, mapping } : other)))}
    />
  ));
}
