import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useRecoveryCode } from '../../hooks/use-recovery-code';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

export function RecoveryCodeCard(): ReactElement | null {
  const { t } = useLocalizer();
  const { showError } = useDialogs();
  const [isCopied, setIsCopied] = useState(false);
  const recoveryCode = useRecoveryCode();
  useAnnouncement(isCopied && t('paywall.recoveryCode.copied'));
  if (!recoveryCode) return null;

  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="label" color="textMuted">
          {t('paywall.recoveryCode.label')}
        </Text>
        <Text selectable variant="heading" style={[styles.text, styles.code]}>
          {recoveryCode}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {t('paywall.recoveryCode.explanation')}
        </Text>
      </View>
      <Button
        label={t(isCopied ? 'paywall.recoveryCode.copied' : 'paywall.recoveryCode.copy')}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={() => void setStringAsync(recoveryCode).then(setIsCopied, showError)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: spacing.sm },
  text: { textAlign: 'center' },
  code: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
});
