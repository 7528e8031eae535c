import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useReminderPermission } from '../../hooks/use-reminder-permission';
import { useServices } from '../../hooks/use-services';
import { requestReminderPermission } from '../../operations/reminders/reminder-permission';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { spacing } from '../../ui/tokens';

interface ReminderSwitchProps {
  value: boolean;
  onValueChange: (hasReminder: boolean) => void;
}

/** Asks for the notification permission when it is first switched on, and shows when that is missing. */
export function ReminderSwitch({ value, onValueChange }: ReminderSwitchProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { appEnvironment } = useServices();
  const permission = useReminderPermission();
  const permissionRequest = useOperation(requestReminderPermission);
  const isBlocked = value && permission !== undefined && permission !== 'granted' && !permissionRequest.isPending;

  function changeValue(hasReminder: boolean): void {
    onValueChange(hasReminder);
    if (hasReminder) permissionRequest.run(localizer);
  }

  return (
    <View style={styles.container}>
      <RowGroup>
        <SwitchRow
          title={t('breeding.reminders.title')}
          subtitle={t('breeding.reminders.hint')}
          leading={<Icon icon={Bell} color="primary" />}
          value={value}
          onValueChange={changeValue}
        />
      </RowGroup>
      {isBlocked ? (
        <Notice
          isAnnounced
          tone="warning"
          icon={BellOff}
          title={t('breeding.reminders.blockedTitle')}
          message={t('breeding.reminders.blockedMessage')}
        >
          {permission === 'denied' ? (
            <Button label={t('common.openSettings')} onPress={() => void appEnvironment.openSystemSettings()} />
          ) : (
            <Button label={t('breeding.reminders.allow')} onPress={() => permissionRequest.run(localizer)} />
          )}
        </Notice>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
