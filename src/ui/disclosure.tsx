import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';

/** Folds `children` behind a "More" button. Once open it stays open, so that no typed value or error is hidden. */
export function Disclosure({
  isInitiallyOpen = false,
  children,
}: {
  isInitiallyOpen?: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return isOpen ? (
    children
  ) : (
    <Button label={t('common.more')} icon={ChevronDown} variant="plain" onPress={() => setIsOpen(true)} />
  );
}
