import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/formatter';
import type { StatementQuery, VehicleStatement } from '@/logbook/statistics/read-statement';
import { useFormatter } from '@/state/settings';
import { Card, Divider } from '@/ui/card';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Disclosure } from '@/ui/disclosure';

import { getLocationName } from '../statistics/content/describe-charging';

const UNFOLDED_LOCATION_COUNT = 8;

interface LocationChoicesProps {
  locations: VehicleStatement['locations'];
  selectedKeys: StatementQuery['locationKeys'];
  onChange(selectedKeys: StatementQuery['locationKeys']): void;
}

export function LocationChoices({ locations, selectedKeys, onChange }: LocationChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const keys = selectedKeys ?? locations.map((location) => location.key);
  const rows = locations.map((location) => (
    <CheckboxRow
      key={location.key}
      label={getLocationName(location, t)}
      detail={joinDetails(
        t('statement.chargeCount', { count: location.chargeCount }),
        location.cost !== null && formatMoney(location.cost),
      )}
      value={keys.includes(location.key)}
      onChange={(isChecked) =>
        onChange(isChecked ? [...keys, location.key] : keys.filter((key) => key !== location.key))
      }
    />
  ));
  return (
    <Card title={t('statement.locations')}>
      {locations.length > 1 && (
        <>
          <CheckboxRow
            label={t('statement.allLocations')}
            value={locations.every((location) => keys.includes(location.key))}
            onChange={(isChecked) => onChange(isChecked ? null : [])}
          />
          <Divider />
        </>
      )}
      {rows.slice(0, UNFOLDED_LOCATION_COUNT)}
      {rows.length > UNFOLDED_LOCATION_COUNT && <Disclosure>{rows.slice(UNFOLDED_LOCATION_COUNT)}</Disclosure>}
    </Card>
  );
}
