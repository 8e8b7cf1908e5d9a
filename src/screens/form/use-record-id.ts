import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { usePorts } from '@/state/ports';

/** The route's `id`, or a new one. It is made when the form opens, so a repeated save writes one record. */
export function useRecordId(): { id: string; isNew: boolean } {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [newId] = useState(usePorts().createId);
  return { id: id ?? newId, isNew: id === undefined };
}
