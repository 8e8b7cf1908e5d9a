import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/ui/button';

import { openScreen } from './routes';

export function LogButtons({ vehicleId, rideVariant }: { vehicleId: string; rideVariant: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('ride.log')}
        icon={Route}
        variant={rideVariant}
        grows
        onPress={() => openScreen('/ride', { vehicleId })}
      />
      <Button
        label={t('charge.log')}
        icon={Zap}
        variant="tonal"
        grows
        onPress={() => openScreen('/charge', { vehicleId })}
      />
    </>
  );
}
