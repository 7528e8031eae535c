import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import type { PhotoImport } from '../../hooks/use-photo-import';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function PhotoImportProgress({ photoImport }: { photoImport: PhotoImport }): ReactElement | null {
  const { t } = useLocalizer();
  if (photoImport.progress === null) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Text variant="control">{t('photos.saving')}</Text>
        <ProgressBar progress={photoImport.progress} label={t('photos.saving')} />
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={photoImport.cancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: spacing.md, paddingRight: 0 },
  status: { flex: 1, gap: spacing.sm },
});
