import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { VIN_MASK, type FileVehicle } from '@/formats/import/records/record';
import type { ImportPreview } from '@/logbook/import/preview-import';
import { usePorts } from '@/state/ports';
import type { Option } from '@/ui/choice';
import { Select } from '@/ui/select';
import { waitForSheetTransition } from '@/ui/sheet';

import { getVehicleOptions } from '../shared/options';
import { openScreen } from '../shared/routes';

const NEW_VEHICLE = 'new';
const NO_VEHICLE = 'none';

interface VehicleQuestionsProps {
  preview: ImportPreview;
  vehicles: Vehicle[];
  /** `vehicleId` is null to leave the records out. */
  onChange(fileVehicleKey: string, vehicleId: string | null): void;
}

export function VehicleQuestions({ preview, vehicles, onChange }: VehicleQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = usePorts();
  const fileVehicles = [...preview.findings.vehicles.values()];
  const options: Option<string>[] = [
    ...getVehicleOptions(vehicles),
    { value: NEW_VEHICLE, label: t('importQuestions.newVehicle'), icon: Plus },
    ...(fileVehicles.length > 1 ? [{ value: NO_VEHICLE, label: t('importQuestions.leaveOut'), icon: Ban }] : []),
  ];

  function getLabel({ label }: FileVehicle): string {
    if (label !== null) return t('importQuestions.vehicleFor', { name: label });
    return t(fileVehicles.length > 1 ? 'importQuestions.vehicleForUnnamed' : 'common.vehicle');
  }

  function getValue({ key }: FileVehicle): string | null {
    return preview.vehicleIds.has(key) ? (preview.vehicleIds.get(key) ?? NO_VEHICLE) : null;
  }

  async function chooseVehicle({ key, label, capacityKwh }: FileVehicle, value: string): Promise<void> {
    if (value !== NEW_VEHICLE) return onChange(key, value === NO_VEHICLE ? null : value);
    const newId = createId();
    onChange(key, newId);
    const name = label === null || label.includes(VIN_MASK) ? '' : label;
    // The form is a modal too, so the select's sheet must close first.
    await waitForSheetTransition();
    openScreen('/vehicle-form', { newId, name, capacityKwh: String(capacityKwh ?? '') });
  }

  return fileVehicles.map((fileVehicle) => (
    <Select
      key={fileVehicle.key}
      label={getLabel(fileVehicle)}
      options={options}
      value={getValue(fileVehicle)}
      onChange={(value) => chooseVehicle(fileVehicle, value)}
    />
  ));
}
