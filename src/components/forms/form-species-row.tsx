import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { getSpeciesName } from '../../i18n/species-name';
import { ListRow } from '../../ui/list-row';
import { SpeciesPicker } from '../species-picker';
import { FieldFrame } from './field-frame';
import { type FormFieldProps, useFormField } from './use-form-field';

/** A field that holds a species id. */
export function FormSpeciesRow<Values extends FieldValues>(fieldProps: FormFieldProps<Values>): ReactElement {
  const localizer = useLocalizer();
  const { openSheet } = useSheet();
  const { value: speciesId, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);
  const species = useAppState().allSpecies.find(({ id }) => id === speciesId);

  return (
    <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
      <ListRow
        title={localizer.t('animals.field.species')}
        value={species ? getSpeciesName(localizer, species) : ''}
        onPress={() => openSheet(<SpeciesPicker selectedId={speciesId} onSelect={({ id }) => setValue(id)} />, 'tall')}
      />
    </FieldFrame>
  );
}
