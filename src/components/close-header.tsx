import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { IconButton } from '../ui/icon-button';
import { ScreenHeader } from '../ui/screen-header';

/** The header of a modal that has nothing to save. */
export function CloseHeader({ title }: { title?: string }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={() => router.back()} />;
  return <ScreenHeader title={title} leading={closeButton} />;
}
