import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { IconButton } from '../ui/icon-button';
import { ScreenHeader } from '../ui/screen-header';

interface CloseHeaderProps {
  title?: string;
  /** Replaces the default, which closes the route. */
  onClose?: () => void;
}

/** The header of a modal that has nothing to save. */
export function CloseHeader({ title, onClose }: CloseHeaderProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const closeButton = (
    <IconButton icon={X} label={t('common.close')} onPress={onClose ?? ((): void => router.back())} />
  );
  return <ScreenHeader title={title} leading={closeButton} />;
}
