import type { AnimalFields } from '../../domain/animals/animal';
import type { PedigreePosition } from '../../domain/pedigree/pedigree-positions';
import type { BreederProfileFields } from '../../domain/settings/breeder-profile-input';
import type { GenerationCount } from '../../domain/settings/settings';

/**
 * The number of `extraFacts` of about 20 characters, label included, that fit in the tightest case: 5 generations with
 * a name of 80 full-width characters in every position. Longer facts fit beside shorter names.
 */
export const MAX_EXTRA_FACT_COUNT = 4;

/** The generations that print photos and `extraFacts`. */
export const DETAILED_GENERATION_COUNT = 3;

/** Translated and formatted for printing. */
export interface CertificateFact {
  readonly label: string;
  readonly value: string;
}

type PrintedField = 'name' | 'sex' | 'breed' | 'color' | 'birthDate' | 'deathDate' | 'registrationNo';

/** Has no field for prices, buyer notes or private notes, which a certificate never prints. */
export interface CertificateAnimal extends Pick<AnimalFields, PrintedField> {
  /** Printed through generation 3. Without it, the species initials are printed. */
  readonly photoDataUri?: string;
  /** Printed through generation 3. The subject has room for one more than `MAX_EXTRA_FACT_COUNT`. */
  readonly extraFacts?: readonly CertificateFact[];
}

export interface CertificateBreeder extends BreederProfileFields {
  readonly logoDataUri?: string;
}

/** The content of one page. */
export interface Certificate {
  readonly subject: CertificateAnimal;
  /** A position without an entry prints as unknown. */
  readonly ancestorsByPosition: ReadonlyMap<PedigreePosition, CertificateAnimal>;
  readonly generationCount: GenerationCount;
  /** In the document's language. */
  readonly speciesName: string;
  readonly breeder: CertificateBreeder;
  /** True if `subject` stands for a litter that is not born yet. */
  readonly isPlannedLitter?: boolean;
}
