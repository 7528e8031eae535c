import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWithinReminderInterval } from '../../domain/backup/backup';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { formatTimestamp } from '../../i18n/backup-text';
import type { LastBackup } from '../../operations/backup/backup-state';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function LastBackupCard({ lastBackup }: { lastBackup: LastBackup | null }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const isRecent = isWithinReminderInterval(lastBackup?.createdAt ?? null, useToday());
  return (
    <Card>
      <View accessible style={styles.status}>
        <IconTile icon={isRecent ? ShieldCheck : ShieldAlert} tone={isRecent ? 'primary' : 'warning'} size={52} />
        <View style={styles.texts}>
          {lastBackup ? (
            <Text variant="label" color="textMuted">
              {t('backup.lastBackup')}
            </Text>
          ) : null}
          <Text variant="title">
            {lastBackup ? formatTimestamp(localizer, lastBackup.createdAt) : t('backup.noBackup')}
          </Text>
        </View>
      </View>
      <Text color="textMuted">{t('backup.explanation')}</Text>
      <View style={styles.actions}>
        <Button label={t('backup.create.action')} onPress={() => router.navigate('/backup-create')} />
        <Button variant="secondary" label={t('backup.restore.fromFile')} onPress={() => router.navigate('/restore')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
