import { selectSpecies } from '../../database/species-queries';
import type { PageLayout } from '../../domain/documents/page-layout';
import { requireRecord } from '../../domain/failures/failure';
import type { GenerationCount } from '../../domain/settings/settings';
import type { Certificate } from '../../formats/certificate/certificate';
import { layOutCertificate } from '../../formats/certificate/certificate-layout';
import type { Localizer } from '../../i18n/localizer';
import { getSpeciesName } from '../../i18n/species-name';
import type { Services } from '../../services/services';
import { type AnimalPedigree, getPedigree } from '../pedigree/get-pedigree';
import { getSettings } from '../settings/get-settings';

export interface CertificateRequest {
  readonly animalId: string;
  readonly generationCount: GenerationCount;
}

export interface PreparedCertificate {
  readonly pedigree: AnimalPedigree;
  /** Null if the text does not fit one page. */
  readonly page: PageLayout | null;
}

/** Lays out an animal's certificate with the saved paper size and breeder profile, to preview or to share. */
export async function prepareCertificate(
  services: Services,
  localizer: Localizer,
  { animalId, generationCount }: CertificateRequest,
): Promise<PreparedCertificate> {
  const settings = await getSettings(services);
  const pedigree = await getPedigree(services, animalId, generationCount);
  const species = await services.database.runQuery((session) => selectSpecies(session, pedigree.animal.speciesId));
  const certificate: Certificate = {
    subject: pedigree.animal,
    ancestorsByPosition: pedigree.animalsByPosition,
    generationCount,
    speciesName: getSpeciesName(localizer, requireRecord(species)),
    breeder: settings,
  };
  return { pedigree, page: layOutCertificate(certificate, settings.paperSize, localizer) };
}
