import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { SPACE, useColors } from './theme';

export interface AsyncResult<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors().accent} style={styles.spinner} />;
}

/** The loading or failed state of `result`, or nothing once it has loaded. */
export function AsyncStatus({ result }: { result: AsyncResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!result.isError) return result.data === undefined && <Spinner />;
  return (
    <EmptyState icon={TriangleAlert} title={t('errors.readTitle')} message={t('errors.readMessage')}>
      <Button label={t('common.retry')} variant="tonal" onPress={result.refetch} />
    </EmptyState>
  );
}

/** Renders `children` with the data of `result`, or its loading or failed state. */
export function AsyncContent<Data>({
  result,
  children,
}: {
  result: AsyncResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  return result.isError || result.data === undefined ? <AsyncStatus result={result} /> : children(result.data);
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xxl } });
