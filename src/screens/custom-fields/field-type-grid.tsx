import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CUSTOM_FIELD_TYPES, type CustomFieldType } from '../../domain/custom-fields/custom-field';
import { useLocalizer } from '../../hooks/use-localizer';
import { ActionTile } from '../../ui/action-tile';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { FIELD_TYPE_ICONS } from './field-type-icons';

interface FieldTypeGridProps {
  selectedType: CustomFieldType;
  onSelect: (type: CustomFieldType) => void;
}

export function FieldTypeGrid({ selectedType, onSelect }: FieldTypeGridProps): ReactElement {
  const { t } = useLocalizer();
  const cellWidth = useIsLargeText() ? '50%' : '33.3%';
  return (
    <Section title={t('customFields.form.type')} footnote={t(`customFields.typeHints.${selectedType}`)}>
      <View style={styles.grid}>
        {CUSTOM_FIELD_TYPES.map((type) => (
          <View key={type} style={[styles.cell, { width: cellWidth }]}>
            <ActionTile
              icon={FIELD_TYPE_ICONS[type]}
              label={t(`customFields.types.${type}`)}
              isSelected={type === selectedType}
              onPress={() => onSelect(type)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexDirection: 'row', padding: spacing.xs },
});
