import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField, nextFieldProps } from '../../components/forms/form-text-input';
import { useSettings } from '../../hooks/use-app-state';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { saveBreederProfile } from '../../operations/export/save-breeder-profile';
import { Text } from '../../ui/text';
import { LogoField } from './logo-field';
import { useLogoPicker } from './use-logo-picker';

export function BreederProfileScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { kennelName, breederName, breederAddress, breederContact, logoFileName } = useSettings();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { kennelName, breederName, breederAddress, breederContact, logoFileName },
    save: saveBreederProfile,
    onSaved: () => router.back(),
  });
  const logoPicker = useLogoPicker(form);

  return (
    <FormScreen title={t('certificate.profile.title')} onSave={submitForm} isSaving={isSaving || logoPicker.isPending}>
      <Text variant="caption" color="textMuted">
        {t('certificate.profile.hint')}
      </Text>
      <LogoField form={form} logoPicker={logoPicker} />
      <FormTextField
        {...nextFieldProps}
        form={form}
        name="kennelName"
        label={t('certificate.profile.kennelName')}
        variant="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...nextFieldProps}
        form={form}
        name="breederName"
        label={t('certificate.profile.breederName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        form={form}
        name="breederAddress"
        label={t('certificate.profile.breederAddress')}
        variant="multiline"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormTextField
        form={form}
        name="breederContact"
        label={t('certificate.profile.breederContact')}
        variant="multiline"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
