import Coins from 'lucide-react-native/icons/coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/formatter';
import { useFormatter, useSettings } from '@/state/settings';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';
import { Screen, ScrollContent } from '@/ui/screen';
import { Caption } from '@/ui/text';

import { BackupCard } from '../backup/backup-card';
import { TransferCard } from '../import/transfer-card';
import { openScreen } from '../shared/routes';
import { PreferencesCard } from './preferences-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency, defaultPricePerKwh } = useSettings();
  const priceDetail =
    defaultPricePerKwh !== null && t('units.perKwh', { price: formatter.formatPrice(defaultPricePerKwh) });
  return (
    <Screen kind="tab" title={t('settings.title')}>
      <ScrollContent>
        <PreferencesCard />
        <Card title={t('settings.prices')}>
          <MenuRow
            label={t('settings.currencyAndPrice')}
            detail={joinDetails(currency, priceDetail)}
            icon={Coins}
            onPress={() => openScreen('/prices')}
          />
          <MenuRow
            label={t('places.title')}
            detail={t('places.detail')}
            icon={MapPin}
            onPress={() => openScreen('/locations')}
          />
        </Card>
        <TransferCard />
        <BackupCard />
        <Caption align="center">{t('settings.privacy')}</Caption>
      </ScrollContent>
    </Screen>
  );
}
