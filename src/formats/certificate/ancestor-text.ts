import { type ParentRole, SEX_BY_PARENT_ROLE } from '../../domain/animals/animal';
import type { TextStyle } from '../../domain/documents/page-layout';
import type { Localizer } from '../../i18n/localizer';
import { createParagraph, type Paragraph } from '../layout/paragraphs';
import type { CertificateAnimal } from './certificate';
import { COLORS_BY_SEX, PRINT_COLORS } from './certificate-colors';

export const GENERATIONS = [1, 2, 3, 4, 5] as const;
export type Generation = (typeof GENERATIONS)[number];

const FONT_SIZES: Record<Generation, { readonly name: number; readonly detail: number }> = {
  1: { name: 11.5, detail: 8.25 },
  2: { name: 10, detail: 7.75 },
  3: { name: 9.25, detail: 7.25 },
  4: { name: 8.25, detail: 6.75 },
  5: { name: 7.5, detail: 6.75 },
};

const RELATION_STYLE: TextStyle = {
  typeface: 'sansSemiBold',
  fontSize: 6.5,
  letterSpacing: 0.06,
  color: PRINT_COLORS.textMuted,
};

/** Text that many cells repeat. It is translated once, because translation is the slowest step of a cell. */
export type AncestorLabels = Readonly<Record<'registrationNo' | 'born' | 'died' | 'unknown', string>>;

export function translateAncestorLabels({ t }: Localizer): AncestorLabels {
  return {
    registrationNo: t('certificate.ancestor.registrationNo'),
    born: t('certificate.ancestor.born'),
    died: t('certificate.ancestor.died'),
    unknown: t('common.unknown'),
  };
}

function getDetailStyle(generation: Generation): TextStyle {
  return { typeface: 'sansRegular', fontSize: FONT_SIZES[generation].detail, color: PRINT_COLORS.textMuted };
}

function getRelationLabel(generation: Generation, role: ParentRole, { t }: Localizer): string | null {
  if (generation > 2) return null;
  return t(generation === 1 ? `animals.role.${role}` : `certificate.grandparents.${role}`).toUpperCase();
}

/** Detail falls with depth: every field through generation 3, name and registration number in 4, the name in 5. */
function describeAnimal(
  animal: CertificateAnimal,
  generation: Generation,
  role: ParentRole,
  labels: AncestorLabels,
  { formatDate }: Localizer,
): Paragraph[] {
  const { name, breed, color, registrationNo, birthDate, deathDate, extraFacts = [] } = animal;
  const nameParagraph = createParagraph([name], {
    typeface: 'serifSemiBold',
    fontSize: FONT_SIZES[generation].name,
    color: PRINT_COLORS.text,
  });
  if (generation === 5) return [nameParagraph];

  const detailStyle = getDetailStyle(generation);
  const registration = registrationNo && `${labels.registrationNo} ${registrationNo}`;
  if (generation === 4) return [nameParagraph, createParagraph([registration], detailStyle)];

  const sex = SEX_BY_PARENT_ROLE[role];
  const details = [
    registration,
    birthDate && `${labels.born} ${formatDate(birthDate)}`,
    deathDate && `${labels.died} ${formatDate(deathDate)}`,
    ...extraFacts.map(({ label, value }) => `${label} ${value}`),
  ];
  return [
    { ...nameParagraph, sexSymbol: { sex, color: COLORS_BY_SEX[sex].foreground } },
    createParagraph([breed, color], { ...detailStyle, color: PRINT_COLORS.text }),
    createParagraph(details, detailStyle),
  ];
}

export function describeAncestor(
  animal: CertificateAnimal | undefined,
  generation: Generation,
  role: ParentRole,
  labels: AncestorLabels,
  localizer: Localizer,
): Paragraph[] {
  const relation = createParagraph([getRelationLabel(generation, role, localizer)], RELATION_STYLE);
  if (animal) return [relation, ...describeAnimal(animal, generation, role, labels, localizer)];
  return [relation, createParagraph([labels.unknown], getDetailStyle(generation))];
}
