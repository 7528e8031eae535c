import { selectCustomFields } from '../../database/custom-field-queries';
import { selectSpecies } from '../../database/species-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { CustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { isPrintedByDefault, type StarterField } from '../../domain/custom-fields/starter-fields';
import { requireRecord } from '../../domain/failures/failure';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import { canAddCertificateField, writeNewCustomField } from './write-custom-field';

export function createCustomField(
  services: Services,
  speciesId: string,
  input: CustomFieldInput,
): Promise<CustomField> {
  return services.database.runTransaction((transaction) =>
    writeNewCustomField(services, transaction, speciesId, input),
  );
}

export function createStarterField(
  services: Services,
  { t }: Localizer,
  speciesId: string,
  starter: StarterField,
): Promise<CustomField> {
  return services.database.runTransaction(async (transaction) => {
    const species = requireRecord(await selectSpecies(transaction, speciesId));
    const otherFields = await selectCustomFields(transaction, speciesId);
    return writeNewCustomField(services, transaction, speciesId, {
      label: t(`customFields.starters.${starter.key}`),
      type: starter.type,
      unit: null,
      choices: [],
      showOnCertificate: isPrintedByDefault(starter, species.builtInKey) && canAddCertificateField(otherFields),
    });
  });
}
