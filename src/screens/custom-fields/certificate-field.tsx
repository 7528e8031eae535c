import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FieldFrame } from '../../components/forms/field-frame';
import { useFormField } from '../../components/forms/use-form-field';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { CustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeFailure } from '../../i18n/describe-failure';
import { canAddCertificateField, CERTIFICATE_LIMIT_FAILURE } from '../../operations/custom-fields/write-custom-field';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

interface CertificateFieldProps {
  form: UseFormReturn<CustomFieldInput>;
  otherFields: readonly CustomField[];
}

export function CertificateField({ form, otherFields }: CertificateFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { value, setValue, errorMessage, setFocusTarget } = useFormField<CustomFieldInput, boolean>({
    form,
    name: 'showOnCertificate',
  });
  const isLimitReached = !value && !canAddCertificateField(otherFields);
  const footnote = isLimitReached
    ? describeFailure(localizer, CERTIFICATE_LIMIT_FAILURE)
    : t('customFields.form.certificateHint');

  return (
    <Section title={t('customFields.form.certificate')} footnote={footnote}>
      <RowGroup>
        <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
          <SwitchRow
            title={t('customFields.form.showOnCertificate')}
            value={value}
            onValueChange={setValue}
            isDisabled={isLimitReached}
          />
        </FieldFrame>
      </RowGroup>
    </Section>
  );
}
