import type { Frame, PageElement } from '../../domain/documents/page-layout';
import { DENSITIES, type Density } from './density';

/** Deferred, because the search for a width discards all layouts but the last. */
export type CreateElements = () => PageElement[];

/** Returns null if the content does not fit `frame` at `density`. Content that fits also fits any wider frame. */
export type LayOutContent = (frame: Frame, density: Density) => CreateElements | null;

export interface Block {
  /** The preferred width, relative to that of the other blocks in the row. */
  readonly widthWeight: number;
  readonly layOutContent: LayOutContent;
}

interface SizedBlock extends Block {
  readonly preferredWidth: number;
  readonly width: number;
}

const WIDTH_PRECISION = 0.5;

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function getDeficit({ preferredWidth, width }: SizedBlock): number {
  return Math.max(preferredWidth - width, 0);
}

/** Returns the least width at which `block` fits, from `block.width` to `spareWidth` more, or Infinity. */
function findMinimumWidth(block: SizedBlock, spareWidth: number, row: Frame, density: Density): number {
  const canFit = (width: number): boolean => block.layOutContent({ ...row, width }, density) !== null;
  let lowerBound = block.width;
  let upperBound = block.width + spareWidth;
  if (canFit(lowerBound)) return lowerBound;
  if (!canFit(upperBound)) return Infinity;
  while (upperBound - lowerBound > WIDTH_PRECISION) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (canFit(midpoint)) upperBound = midpoint;
    else lowerBound = midpoint;
  }
  return upperBound;
}

/** Gives each block its minimum width, then shares the spare width among those that are narrower than preferred. */
function allocateWidths(blocks: readonly SizedBlock[], row: Frame, density: Density): readonly SizedBlock[] | null {
  if (blocks.every((block) => block.layOutContent({ ...row, width: block.preferredWidth }, density))) return blocks;

  const minimalBlocks = blocks.map((block) => ({ ...block, width: block.preferredWidth * density.minimumWidthRatio }));
  let spareWidth = sumBy(minimalBlocks, getDeficit);
  // The last block of a pedigree has the shortest cells, so it is the first to rule a density out.
  for (const block of [...minimalBlocks].reverse()) {
    const minimumWidth = findMinimumWidth(block, spareWidth, row, density);
    spareWidth -= minimumWidth - block.width;
    block.width = minimumWidth;
    if (spareWidth < 0) return null;
  }
  const spareRatio = spareWidth / sumBy(minimalBlocks, getDeficit);
  return minimalBlocks.map((block) => ({ ...block, width: block.width + getDeficit(block) * spareRatio }));
}

/** Returns the result of `tryDensity` for the most preferred density at which it is not null. */
function findAtBestDensity<Result>(tryDensity: (density: Density) => Result | null): Result | null {
  for (const density of DENSITIES) {
    const result = tryDensity(density);
    if (result !== null) return result;
  }
  return null;
}

/**
 * Lays `blocks` out from left to right. A block with long content takes width from the others, then each block uses the
 * best density that its width allows. Returns null if the blocks do not fit at any density.
 */
export function layOutRow(blocks: readonly Block[], row: Frame, gap: number): PageElement[] | null {
  const widthPerWeight = (row.width - gap * (blocks.length - 1)) / sumBy(blocks, (block) => block.widthWeight);
  const preferredBlocks = blocks.map((block) => {
    const width = block.widthWeight * widthPerWeight;
    return { ...block, preferredWidth: width, width };
  });
  const sizedBlocks = findAtBestDensity((density) => allocateWidths(preferredBlocks, row, density));
  if (!sizedBlocks) return null;

  const elements: PageElement[] = [];
  let left = row.left;
  for (const { preferredWidth, width, layOutContent } of sizedBlocks) {
    const frame = { ...row, left, width };
    const createElements = findAtBestDensity((density) =>
      width >= preferredWidth * density.minimumWidthRatio ? layOutContent(frame, density) : null,
    );
    if (!createElements) return null;
    elements.push(...createElements());
    left += width + gap;
  }
  return elements;
}
