import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toIsoDate } from '../../domain/dates/iso-date';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { dismissBackupReminder } from '../../operations/backup/backup-state';
import { getBackupReminder } from '../../operations/backup/get-backup-reminder';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { CloudBackupSwitch } from './cloud-backup-switch';

/** Renders nothing unless a reminder is due. */
export function BackupReminderCard(): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const colors = useColors();
  const { data: reminder } = useOperationQuery(['backupReminder'], getBackupReminder);
  const dismissal = useOperation(dismissBackupReminder);
  if (!reminder) return null;

  const date = reminder.lastBackupAt && toIsoDate(new Date(reminder.lastBackupAt));
  return (
    <RowGroup style={styles.card}>
      <View style={[rowStyles.row, styles.header, { backgroundColor: colors.warningMuted }]}>
        <Icon icon={ShieldAlert} color="warning" />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" color="warning">
            {t(date ? 'backup.reminder.outdatedTitle' : 'backup.reminder.firstTitle')}
          </Text>
          <Text variant="caption">
            {date ? t('backup.reminder.outdatedMessage', { date }) : t('backup.reminder.firstMessage')}
          </Text>
        </View>
        <View style={styles.dismissButton}>
          <IconButton icon={X} color="warning" label={t('backup.reminder.dismiss')} onPress={() => dismissal.run()} />
        </View>
      </View>
      {reminder.isCloudEnabled ? null : <CloudBackupSwitch isEnabled={false} />}
      <ListRow
        leading={<Icon icon={Archive} color="primary" />}
        title={t('backup.create.action')}
        onPress={() => router.navigate('/backup-create')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  dismissButton: { margin: -spacing.md },
});
