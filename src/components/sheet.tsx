import type { ReactElement, ReactNode } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { useSheet } from '../hooks/use-sheet';
import { SheetLayout } from '../ui/sheet-layout';

interface SheetProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of the content that `openSheet` shows. */
export function Sheet(props: SheetProps): ReactElement {
  const { t } = useLocalizer();
  const { closeSheet } = useSheet();
  return <SheetLayout closeLabel={t('common.close')} onClose={closeSheet} {...props} />;
}
