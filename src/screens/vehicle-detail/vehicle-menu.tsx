import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/domain/vehicle';
import { IconButton } from '@/ui/button';
import { MenuRow } from '@/ui/menu-row';
import { Sheet } from '@/ui/sheet';

import { openScreen } from '../shared/routes';

const MENU_ITEMS = [
  { name: 'readings', icon: Gauge },
  { name: 'battery', icon: BatteryMedium },
  { name: 'statement', icon: ReceiptText },
  { name: 'ownership', icon: KeyRound },
] as const;

export function VehicleMenu({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={t('common.more')} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={vehicle.name} onClose={() => setIsOpen(false)}>
          {MENU_ITEMS.map(({ name, icon }) => (
            <MenuRow
              key={name}
              label={t(`vehicle.menu.${name}`)}
              detail={t(`vehicle.menu.${name}Detail`)}
              icon={icon}
              onPress={() => {
                setIsOpen(false);
                openScreen(`/${name}`, { vehicleId: vehicle.id });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
