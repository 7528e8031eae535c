import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { IconButton } from '../../ui/icon-button';
import { ScreenHeader } from '../../ui/screen-header';

export function CloseHeader({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useLocalizer();
  return <ScreenHeader title={title} leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />} />;
}
