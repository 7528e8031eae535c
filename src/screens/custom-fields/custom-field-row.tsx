import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { CustomField } from '../../domain/custom-fields/custom-field';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { IconTile } from '../../ui/icon-tile';
import { rowStyles } from '../../ui/row-styles';
import { RowText } from '../../ui/row-text';
import { Touchable } from '../../ui/touchable';
import { FIELD_TYPE_ICONS } from './field-type-icons';

export function CustomFieldRow({ field }: { field: CustomField }): ReactElement {
  const { t, weightUnit } = useLocalizer();
  const router = useRouter();
  const params = { speciesId: field.speciesId, fieldId: field.id };
  const details = [
    t(`customFields.types.${field.type}`),
    field.type === 'weight' ? weightUnit : field.unit,
    field.showOnCertificate ? t('customFields.onCertificate') : null,
  ];
  return (
    <Touchable
      feedback="highlight"
      onPress={() => router.navigate({ pathname: '/custom-field-edit', params })}
      style={rowStyles.row}
    >
      <IconTile icon={FIELD_TYPE_ICONS[field.type]} size={40} />
      <RowText title={field.label} titleVariant="bodyMedium" subtitle={joinDetails(details)} />
    </Touchable>
  );
}
