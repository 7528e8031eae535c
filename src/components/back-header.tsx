import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { IconButton } from '../ui/icon-button';
import { ScreenHeader } from '../ui/screen-header';

/** The header of a pushed screen. */
export function BackHeader({ title, trailing }: { title?: string; trailing?: ReactNode }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const backButton = <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => router.back()} />;
  return <ScreenHeader title={title} leading={backButton} trailing={trailing} />;
}
