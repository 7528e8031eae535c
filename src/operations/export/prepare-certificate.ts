import { selectSpecies } from '../../database/species-queries';
import type { PageLayout } from '../../domain/documents/page-layout';
import { requireRecord } from '../../domain/failures/failure';
import type { CompletePairing, Pairing } from '../../domain/genetics/pairing';
import { isPlannedLitter } from '../../domain/pedigree/planned-litter';
import type { GenerationCount } from '../../domain/settings/settings';
import type { Certificate, CertificateFact } from '../../formats/certificate/certificate';
import { layOutCertificate } from '../../formats/certificate/certificate-layout';
import { formatCoi } from '../../i18n/coi-text';
import type { Localizer } from '../../i18n/localizer';
import { getSpeciesName } from '../../i18n/species-name';
import type { Services } from '../../services/services';
import { getInbreeding } from '../genetics/get-inbreeding';
import { type AnimalPedigree, getPedigree } from '../pedigree/get-pedigree';
import { getTrialPedigree } from '../pedigree/get-trial-pedigree';
import { readLogoDataUri } from '../photos/read-image-data-uri';
import { getSettings } from '../settings/get-settings';
import { type DetailedAnimal, loadDetailedAnimals } from './load-detailed-animals';

/** A stored animal, or the parents of a planned litter. */
export type CertificateSubject = { readonly animalId: string } | CompletePairing;

export type CertificateRequest = CertificateSubject & { readonly generationCount: GenerationCount };

export interface PreparedCertificate {
  readonly pedigree: AnimalPedigree;
  /** Null if the text does not fit one page. */
  readonly page: PageLayout | null;
  /** The animals that lack a value for a printed custom field. */
  readonly incompleteAnimals: readonly DetailedAnimal[];
}

/** Returns no fact if too little is known. */
async function getCoiFacts(services: Services, localizer: Localizer, pairing: Pairing): Promise<CertificateFact[]> {
  const { coefficient } = await getInbreeding(services, pairing);
  if (coefficient === null) return [];
  return [{ label: localizer.t('genetics.coi.animal.title'), value: formatCoi(localizer, coefficient) }];
}

/** Lays out a certificate with the saved preferences and breeder profile, to preview or to share. */
export async function prepareCertificate(
  services: Services,
  localizer: Localizer,
  request: CertificateRequest,
): Promise<PreparedCertificate> {
  const { generationCount } = request;
  const settings = await getSettings(services);
  const pedigree = await ('animalId' in request
    ? getPedigree(services, request.animalId, generationCount)
    : getTrialPedigree(services, request, generationCount));
  const species = await services.database.runQuery((session) => selectSpecies(session, pedigree.animal.speciesId));
  const detailedAnimalsById = await loadDetailedAnimals(services, localizer, pedigree);
  const subject = requireRecord(detailedAnimalsById.get(pedigree.animal.id));
  const coiFacts = settings.showCoiOnCertificate ? await getCoiFacts(services, localizer, subject) : [];

  const certificate: Certificate = {
    subject: { ...subject, extraFacts: [...subject.extraFacts, ...coiFacts] },
    ancestorsByPosition: new Map(
      [...pedigree.animalsByPosition].map(([position, animal]) => [
        position,
        detailedAnimalsById.get(animal.id) ?? animal,
      ]),
    ),
    generationCount,
    speciesName: getSpeciesName(localizer, requireRecord(species)),
    breeder: { ...settings, logoDataUri: await readLogoDataUri(services, settings.logoFileName) },
    isPlannedLitter: isPlannedLitter(subject),
  };
  const incompleteAnimals = [...detailedAnimalsById.values()].filter(
    (animal) => animal.missingFields.length > 0 && !isPlannedLitter(animal),
  );
  return { pedigree, page: layOutCertificate(certificate, settings.paperSize, localizer), incompleteAnimals };
}
