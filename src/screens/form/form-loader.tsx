import type { ReactNode } from 'react';

import { AsyncStatus, type AsyncResult } from '@/ui/async-content';
import { Screen } from '@/ui/screen';

interface FormLoaderProps<Data> {
  title: string;
  result: AsyncResult<Data>;
  children(data: Data): ReactNode;
}

/** Mounts a form only once its initial values are known. */
export function FormLoader<Data>({ title, result, children }: FormLoaderProps<Data>): ReactNode {
  if (result.data !== undefined) return children(result.data);
  return (
    <Screen kind="modal" title={title}>
      <AsyncStatus result={result} />
    </Screen>
  );
}
