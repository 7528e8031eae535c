import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/forms/field-frame';
import { nextFieldProps } from '../../components/forms/form-text-input';
import { useFormField } from '../../components/forms/use-form-field';
import type { Sex } from '../../domain/animals/animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { BaseInput } from '../../ui/base-input';
import { Icon } from '../../ui/icon';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import type { OffspringValues } from './litter-form-values';

const SEX_OPTIONS = [
  { sex: 'male', icon: Mars },
  { sex: 'female', icon: Venus },
] as const;

interface OffspringRowProps<Values extends OffspringValues> {
  form: UseFormReturn<Values>;
  index: number;
  suggestedName: string | undefined;
}

/** A name and a sex toggle. Pressing the selected sex again makes it unknown. */
export function OffspringRow<Values extends OffspringValues>({
  form,
  index,
  suggestedName,
}: OffspringRowProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const colors = useColors();
  const nameField = useFormField<Values, string>({ form, name: `offspring.${index}.name` as FieldPath<Values> });
  const sexField = useFormField<Values, Sex>({ form, name: `offspring.${index}.sex` as FieldPath<Values> });

  function getLabel(label: string): string {
    return t('litters.form.offspringLabel', { position: index + 1, label });
  }

  function toggleSex(sex: Sex): void {
    haptics.playFeedback('selection');
    sexField.setValue(sexField.value === sex ? 'unknown' : sex);
  }

  return (
    <FieldFrame ref={nameField.setFocusTarget} errorMessage={nameField.errorMessage}>
      <View style={styles.row}>
        <BaseInput
          {...nextFieldProps}
          aria-label={getLabel(t('animals.field.name'))}
          placeholder={suggestedName}
          value={nameField.value}
          onChangeText={nameField.setValue}
          textVariant="name"
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.name}
        />
        {SEX_OPTIONS.map(({ sex, icon }) => {
          const isSelected = sexField.value === sex;
          return (
            <Touchable
              key={sex}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={getLabel(t(`animals.sex.${sex}`))}
              onPress={() => toggleSex(sex)}
              style={[styles.toggle, { backgroundColor: isSelected ? colors[sex] : colors.background }]}
            >
              <Icon icon={icon} size={20} color={isSelected ? 'surface' : 'textMuted'} />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  name: { flex: 1, minHeight: sizes.row },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
