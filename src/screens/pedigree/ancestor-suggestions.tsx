import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { AnimalRow } from '../../components/animal-row';
import type { EmptySlot } from '../../domain/pedigree/pedigree';
import { getParentRole } from '../../domain/pedigree/pedigree-positions';
import { useLocalizer } from '../../hooks/use-localizer';
import { useParentSuggestions } from '../../hooks/use-parent-suggestions';
import { describeIdentity } from '../../i18n/animal-text';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { Icon } from '../../ui/icon';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

interface AncestorSuggestionsProps {
  form: UseFormReturn<AnimalInput>;
  slot: EmptySlot;
  onSelect: (animalId: string) => void;
}

/** Lists the existing animals that match the typed name, so that a repeated ancestor is not recorded twice. */
export function AncestorSuggestions({ form, slot, onSelect }: AncestorSuggestionsProps): ReactElement | null {
  const localizer = useLocalizer();
  const name = useWatch({ control: form.control, name: 'name' });
  const animals = useParentSuggestions(slot.child, getParentRole(slot.position), name);

  if (animals.length === 0) return null;
  return (
    <Section title={localizer.t('pedigree.ancestor.suggestions')}>
      <RowGroup>
        {animals.map((animal) => (
          <AnimalRow
            key={animal.id}
            animal={animal}
            subtitle={describeIdentity(localizer, animal)}
            avatarSize={36}
            trailing={<Icon icon={Link} size={18} color="primary" />}
            onPress={() => onSelect(animal.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
