import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { usePorts } from '@/state/ports';

/**
 * The route's `id`, or a new one. It is made when the form opens, so a repeated save writes one record.
 * A caller that needs to find the new record afterwards passes its own as `newId`.
 */
export function useRecordId(): { id: string; isNew: boolean } {
  const { id, newId } = useLocalSearchParams<{ id?: string; newId?: string }>();
  const [createdId] = useState(usePorts().createId);
  return { id: id ?? newId ?? createdId, isNew: id === undefined };
}
