import { type ParentRole, SEX_BY_PARENT_ROLE } from '../../domain/animals/animal';
import { type BoxElement, type Frame, insetFrame } from '../../domain/documents/page-layout';
import { getParentRole } from '../../domain/pedigree/pedigree-positions';
import type { Localizer } from '../../i18n/localizer';
import type { Density } from '../layout/density';
import type { CreateElements, LayOutContent } from '../layout/lay-out-row';
import { layOutParagraphs, type Paragraph, stackParagraphs } from '../layout/paragraphs';
import { type AncestorLabels, describeAncestor, type Generation } from './ancestor-text';
import { type Certificate, type CertificateAnimal, DETAILED_GENERATION_COUNT } from './certificate';
import { COLORS_BY_SEX, PRINT_COLORS } from './certificate-colors';
import { layOutPortrait, MINIMUM_PORTRAIT_SIZE } from './portrait';

const VERTICAL_PADDINGS: Record<Generation, number> = { 1: 8, 2: 5, 3: 2.5, 4: 1, 5: 0 };
const PARENT_PORTRAIT_SIZE = 56;
const SIDE_PORTRAIT_SIZE = 34;

interface AncestorCell {
  readonly animal: CertificateAnimal | undefined;
  readonly role: ParentRole;
  readonly speciesName: string;
  readonly paragraphs: readonly Paragraph[];
}

type LayOutCell = (cell: AncestorCell, frame: Frame, density: Density) => CreateElements | null;

function layOutTextOnly(cell: AncestorCell, frame: Frame, density: Density): CreateElements | null {
  return layOutParagraphs(cell.paragraphs, frame, density);
}

function layOutPortraitAboveText(cell: AncestorCell, frame: Frame, density: Density): CreateElements | null {
  const { animal, speciesName } = cell;
  if (!animal) return layOutTextOnly(cell, frame, density);
  const text = stackParagraphs(cell.paragraphs, frame.width, density);
  const gap = 2 + 6 * density.spacingScale;
  const size = Math.min(PARENT_PORTRAIT_SIZE, frame.width, frame.height - gap - text.height);
  if (size < Math.max(MINIMUM_PORTRAIT_SIZE, PARENT_PORTRAIT_SIZE * density.spacingScale)) return null;
  const top = frame.top + (frame.height - size - gap - text.height) / 2;
  return () => [
    ...layOutPortrait(animal, speciesName, { left: frame.left, top, width: size, height: size }),
    ...text.positionLines({ left: frame.left, top: top + size + gap }),
  ];
}

/** The portrait shrinks with the spacing, and is omitted at the tightest density. */
function layOutPortraitBesideText(cell: AncestorCell, frame: Frame, density: Density): CreateElements | null {
  const { animal, speciesName } = cell;
  if (!animal || density.isTightest) return layOutTextOnly(cell, frame, density);
  const size = Math.max(MINIMUM_PORTRAIT_SIZE, SIDE_PORTRAIT_SIZE * density.spacingScale);
  const indent = size * 1.2;
  const createText = layOutTextOnly(
    cell,
    { ...frame, left: frame.left + indent, width: frame.width - indent },
    density,
  );
  const portraitFrame = { left: frame.left, top: frame.top + (frame.height - size) / 2, width: size, height: size };
  if (!createText) return null;
  return () => [...layOutPortrait(animal, speciesName, portraitFrame), ...createText()];
}

/** Parents always have a portrait. Generations 2 and 3 have portraits if any animal in the column has a photo. */
function selectCellLayout(generation: Generation, cells: readonly AncestorCell[]): LayOutCell {
  if (generation === 1) return layOutPortraitAboveText;
  const hasPortraits =
    generation <= DETAILED_GENERATION_COUNT && cells.some((cell) => cell.animal?.photoDataUri !== undefined);
  return hasPortraits ? layOutPortraitBesideText : layOutTextOnly;
}

function createCellBox({ animal, role }: AncestorCell, frame: Frame): BoxElement {
  return {
    kind: 'box',
    frame,
    fillColor: animal && COLORS_BY_SEX[SEX_BY_PARENT_ROLE[role]].cellFill,
    border: { color: PRINT_COLORS.border, width: 0.75, isDashed: !animal },
    cornerRadius: Math.min(5, frame.height / 5),
  };
}

/** One generation as equal cells, `gap` apart, so that each cell spans those of its sire and dam. */
export function createAncestorColumn(
  { ancestorsByPosition, speciesName }: Certificate,
  generation: Generation,
  gap: number,
  labels: AncestorLabels,
  localizer: Localizer,
): LayOutContent {
  const firstPosition = 2 ** generation;
  const cells = Array.from({ length: firstPosition }, (_, index): AncestorCell => {
    const animal = ancestorsByPosition.get(firstPosition + index);
    const role = getParentRole(firstPosition + index);
    return { animal, role, speciesName, paragraphs: describeAncestor(animal, generation, role, labels, localizer) };
  });
  const layOutCell = selectCellLayout(generation, cells);

  return ({ left, top, width, height }, density) => {
    const rowPitch = (height + gap) / cells.length;
    const horizontalPadding = 2 + 6 * density.spacingScale;
    const verticalPadding = VERTICAL_PADDINGS[generation] * density.spacingScale;
    const cellLayouts: CreateElements[] = [];
    for (const [index, cell] of cells.entries()) {
      const frame = { left, top: top + index * rowPitch, width, height: rowPitch - gap };
      const createContent = layOutCell(cell, insetFrame(frame, horizontalPadding, verticalPadding), density);
      if (!createContent) return null;
      cellLayouts.push(() => [createCellBox(cell, frame), ...createContent()]);
    }
    return () => cellLayouts.flatMap((createElements) => createElements());
  };
}
