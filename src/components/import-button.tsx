import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { Button } from '../ui/button';

export function ImportButton(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Button
      variant="plain"
      icon={FileSpreadsheet}
      label={t('importing.action')}
      onPress={() => router.navigate('/import')}
    />
  );
}
