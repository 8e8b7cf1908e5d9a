import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Badge } from '@/ui/badge';

export function UrgencyBadge({ label, isOverdue }: { label: string; isOverdue: boolean }): ReactNode {
  return <Badge label={label} icon={isOverdue ? TriangleAlert : Wrench} tone={isOverdue ? 'danger' : 'warning'} />;
}
