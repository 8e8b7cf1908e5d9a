import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { listForeignCurrencies, QUESTION_OPTIONS, type QuestionId } from '@/formats/import/questions';
import type { ImportPreview, ImportRequest } from '@/logbook/import/preview-import';
import { useSettings } from '@/state/settings';
import { Card } from '@/ui/card';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ChipGroup } from '@/ui/chip-group';
import type { Option } from '@/ui/choice';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/text-field';

import { getDistanceUnitOptions } from '../shared/options';
import type { Rates } from './use-rates';
import { VehicleQuestions } from './vehicle-questions';

function getAnswerOptions(id: QuestionId, t: TFunction): Option<string>[] {
  switch (id) {
    case 'distanceUnit':
      return getDistanceUnitOptions(t);
    case 'dateOrder':
      return QUESTION_OPTIONS.dateOrder.map((value) => ({ value, label: t(`importQuestions.dateOrders.${value}`) }));
    case 'decimalMark':
      return [
        { value: '.', label: t('importQuestions.decimalDot') },
        { value: ',', label: t('importQuestions.decimalComma') },
      ];
  }
}

interface QuestionsCardProps {
  preview: ImportPreview;
  request: ImportRequest;
  vehicles: Vehicle[];
  rates: Rates;
  onChange(changes: Partial<ImportRequest>): void;
}

export function QuestionsCard({ preview, request, vehicles, rates, onChange }: QuestionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { answers, vehicleChoices } = request;
  const { findings } = preview;
  const foreignCurrencies = listForeignCurrencies(findings, currency);
  if (findings.vehicles.size + findings.questions.size + findings.activities.size + foreignCurrencies.length === 0) {
    return null;
  }

  return (
    <Card aria-label={t('importQuestions.title')}>
      <VehicleQuestions
        preview={preview}
        vehicles={vehicles}
        onChange={(key, vehicleId) => onChange({ vehicleChoices: new Map(vehicleChoices).set(key, vehicleId) })}
      />
      {[...findings.questions].map(([id, example]) => (
        <Field key={id} label={t(`importQuestions.${id}`)} hint={t('importQuestions.example', { example })}>
          <ChipGroup
            label={t(`importQuestions.${id}`)}
            options={getAnswerOptions(id, t)}
            value={answers[id] ?? null}
            onChange={(value) => onChange({ answers: { ...answers, [id]: value } })}
          />
        </Field>
      ))}
      {foreignCurrencies.map((code) => (
        <TextField
          key={code}
          label={t('importQuestions.rate', { from: code, to: currency })}
          hint={t('importQuestions.rateHint', { from: code })}
          error={rates.getError(code)}
          unit={currency}
          inputMode="decimal"
          maxLength={12}
          isOptional
          value={rates.getText(code)}
          onChangeText={(text) => rates.setText(code, text)}
        />
      ))}
      {findings.activities.size > 0 && (
        <Field label={t('importQuestions.activities')}>
          {[...findings.activities].map(([activity, isIncluded]) => (
            <CheckboxRow
              key={activity}
              label={activity}
              value={answers.activities?.[activity] ?? isIncluded}
              onChange={(value) =>
                onChange({ answers: { ...answers, activities: { ...answers.activities, [activity]: value } } })
              }
            />
          ))}
        </Field>
      )}
    </Card>
  );
}
