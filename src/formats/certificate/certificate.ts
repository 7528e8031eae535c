import type { AnimalFields } from '../../domain/animals/animal';
import type { BreederProfile, GenerationCount } from '../../domain/settings/settings';

/**
 * The number of `extraFacts` that fit for every animal on every paper size and generation count, beside 80-character
 * names, if each has a label and a value of 12 characters. Longer facts fit beside shorter names.
 */
export const MAXIMUM_EXTRA_FACT_COUNT = 4;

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
  /** Printed through generation 3. The subject has room for one more than `MAXIMUM_EXTRA_FACT_COUNT`. */
  readonly extraFacts?: readonly CertificateFact[];
}

export interface CertificateBreeder extends Omit<BreederProfile, 'logoFileName'> {
  readonly logoDataUri?: string;
}

/** The content of one page. */
export interface Certificate {
  readonly subject: CertificateAnimal;
  /** Keyed by Ahnentafel position, from 2. A position without an entry prints as unknown. */
  readonly ancestorsByPosition: ReadonlyMap<number, CertificateAnimal>;
  readonly generationCount: GenerationCount;
  /** In the document's language. */
  readonly speciesName: string;
  readonly breeder: CertificateBreeder;
  /** True if `subject` stands for a litter that is not born yet. */
  readonly isPlannedLitter?: boolean;
}
