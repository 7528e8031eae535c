import { useRouter } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { Button } from '../ui/button';

export function ImportButton(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Button variant="plain" icon={FileInput} label={t('importing.action')} onPress={() => router.navigate('/import')} />
  );
}
