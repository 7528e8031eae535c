import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { CloseHeader } from '../../components/close-header';
import { FormTextField } from '../../components/forms/form-text-input';
import { HeroHeading } from '../../components/hero-heading';
import { formatRecoveryCode, RECOVERY_CODE_LENGTH } from '../../domain/purchases/recovery-code';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { restoreWithCode } from '../../operations/purchases/restore-with-code';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';

/** Keeps the whole code visible in the input. */
const MAX_CODE_FONT_SCALE = 1.5;
const PLACEHOLDER = formatRecoveryCode('X'.repeat(RECOVERY_CODE_LENGTH));

/** Opens above the paywall, which shows the success state once this screen closes. */
export function RecoveryCodeScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { recoveryCode: '' },
    save: restoreWithCode,
    onSaved: () => router.back(),
  });

  const restoreButton = <Button label={t('paywall.recoveryCode.restore')} isBusy={isSaving} onPress={submitForm} />;
  return (
    <Screen header={<CloseHeader />} footer={restoreButton}>
      <ScrollContent>
        <HeroHeading title={t('paywall.recoveryCode.title')} message={t('paywall.recoveryCode.instructions')} />
        <FormTextField
          form={form}
          name="recoveryCode"
          label={t('paywall.recoveryCode.label')}
          placeholder={PLACEHOLDER}
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
