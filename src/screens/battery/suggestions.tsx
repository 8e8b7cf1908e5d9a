import PlugZap from 'lucide-react-native/icons/plug-zap';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEarlyHealthPct } from '@/domain/battery/fade';
import type { BatteryReport } from '@/logbook/battery/read-battery';
import { updateVehicle, type VehicleUpdate } from '@/logbook/vehicles/update-vehicle';
import { useFormatter } from '@/state/settings';
import { useUndoToast } from '@/state/use-undo-toast';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

/** Offers the health and the charging loss that the metered charges imply. Nothing changes until one is accepted. */
export function Suggestions({ report }: { report: BatteryReport }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const runWrite = useWrite();
  const showUndoToast = useUndoToast();
  const { vehicle, fade, suggestedHealthPct: healthPct, suggestedLossPct: chargingLossPct } = report;

  async function acceptSuggestion(changes: VehicleUpdate['changes']): Promise<void> {
    if (await runWrite(updateVehicle, { id: vehicle.id, changes })) {
      showUndoToast(t('vehicle.saved'), { putRows: { vehicles: [vehicle] } });
    }
  }

  const health = formatPercent(healthPct);
  const loss = formatPercent(chargingLossPct);
  return (
    <>
      {fade !== null && healthPct !== null && (
        <Notice icon={TrendingDown} tone="accent" message={t('battery.healthTitle', { health })}>
          <Text>
            {t('battery.healthMessage', {
              earlyHealth: formatPercent(getEarlyHealthPct(vehicle, fade)),
              fade: formatPercent(fade.fadePct, 0),
              health,
            })}
          </Text>
          <Button label={t('battery.setHealth', { health })} onPress={() => acceptSuggestion({ healthPct })} />
        </Notice>
      )}
      {chargingLossPct !== null && (
        <Notice icon={PlugZap} tone="accent" message={t('battery.lossTitle', { loss })}>
          <Text>{t('battery.lossMessage')}</Text>
          <Button label={t('battery.setLoss', { loss })} onPress={() => acceptSuggestion({ chargingLossPct })} />
        </Notice>
      )}
    </>
  );
}
