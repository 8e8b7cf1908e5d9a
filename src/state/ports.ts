import { createContext, type ComponentType } from 'react';

import type { DeviceLocale } from '@/domain/locale';
import type { Instant } from '@/domain/moment';
import type { DatabasePort, FilesPort } from '@/logbook/ports';
import { useRequiredContext } from '@/ui/use-required-context';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** `value` is null when the picker is dismissed. */
  onClose(value: Date | null): void;
}

/** Everything that the app needs from the device. An entry point builds it and passes it to `Root`. */
export interface Ports {
  database: DatabasePort;
  getNow(): Instant;
  createId(): string;
  locale: DeviceLocale;
  files: FilesPort;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves when the chart library may be imported. */
  loadChartEngine(): Promise<void>;
  hideSplashScreen(): void;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, 'PortsContext');
}
