import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Notice } from '../../ui/notice';

export function MissingPhotosNotice({ count = 0 }: { count?: number }): ReactElement | null {
  const { t } = useLocalizer();
  return count === 0 ? null : <Notice tone="warning" icon={ImageOff} message={t('backup.missingPhotos', { count })} />;
}
