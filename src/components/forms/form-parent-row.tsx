import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAnimalSummary } from '../../hooks/use-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { describeIdentity, joinDetails } from '../../i18n/animal-text';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';
import { AddRow } from '../add-row';
import { AnimalRow } from '../animal-row';
import { ParentPicker, type ParentPickerProps } from '../parent-picker';
import { FieldFrame } from './field-frame';
import { type FormFieldProps, useFormField } from './use-form-field';

type FormParentRowProps<Values extends FieldValues> = FormFieldProps<Values> & Omit<ParentPickerProps, 'onSelect'>;

/** A field that holds the id of a sire or dam, or null. */
export function FormParentRow<Values extends FieldValues>({
  child,
  role,
  includesAllSpecies,
  createsOwnAnimal,
  ...fieldProps
}: FormParentRowProps<Values>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openSheet } = useSheet();
  const { value: parentId, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);
  const { data: parent } = useAnimalSummary(parentId);

  function openPicker(): void {
    openSheet(
      <ParentPicker
        child={child}
        role={role}
        includesAllSpecies={includesAllSpecies}
        createsOwnAnimal={createsOwnAnimal}
        onSelect={setValue}
      />,
      'tall',
    );
  }

  return (
    <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
      {parent ? (
        <View style={styles.row}>
          <View style={styles.parent}>
            <AnimalRow
              animal={parent}
              subtitle={joinDetails([t(`animals.role.${role}`), describeIdentity(localizer, parent)])}
              avatarSize={40}
              onPress={openPicker}
            />
          </View>
          <IconButton
            icon={X}
            color="textMuted"
            label={t(`animals.edit.removeParent.${role}`)}
            onPress={() => setValue(null)}
          />
        </View>
      ) : (
        <AddRow label={t(`animals.edit.chooseParent.${role}`)} onPress={openPicker} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  parent: { flex: 1 },
});
