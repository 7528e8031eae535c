import type { ReactElement } from 'react';

import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import { formatCustomValue } from '../../i18n/custom-value-text';
import { getSpeciesName } from '../../i18n/species-name';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { OffspringSection } from './offspring-section';
import { ParentsSection } from './parents-section';

export function AnimalInfoTab({ animal }: { animal: AnimalDetail }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const customFields = useCustomFields(animal.speciesId);
  const details = [
    { label: t('animals.field.species'), value: getSpeciesName(localizer, animal.species) },
    { label: t('animals.field.breed'), value: animal.breed },
    { label: t('animals.field.sex'), value: t(`animals.sex.${animal.sex}`) },
    { label: t('animals.field.birthDate'), value: animal.birthDate && formatDate(animal.birthDate) },
    { label: t('animals.field.deathDate'), value: animal.deathDate && formatDate(animal.deathDate) },
    { label: t('animals.field.color'), value: animal.color },
    { label: t('animals.field.registrationNo'), value: animal.registrationNo },
  ];

  return (
    <>
      <ParentsSection animal={animal} />
      <Section title={t('animals.detail.details')}>
        <RowGroup>
          {details.map(({ label, value }) => (value ? <ListRow key={label} title={label} value={value} /> : null))}
          {customFields.map((field) => {
            const value = animal.customValues[field.id];
            return value ? (
              <ListRow key={field.id} title={field.label} value={formatCustomValue(localizer, field, value)} />
            ) : null;
          })}
        </RowGroup>
      </Section>
      {animal.notes ? (
        <Section title={t('animals.field.notes')}>
          <Card>
            <Text selectable>{animal.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <OffspringSection parentId={animal.id} />
    </>
  );
}
