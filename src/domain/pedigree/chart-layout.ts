import type { Frame, Size } from './geometry';
import { getGeneration, getParentPosition, listPositions, type PedigreePosition } from './pedigree-positions';

export interface NodeLayout {
  readonly position: PedigreePosition;
  readonly frame: Frame;
  /** Distant generations have lower, wider nodes, so that five generations fit a phone at the minimum scale. */
  readonly isCompact: boolean;
  /** The frame of the button that continues the chart from this node. Null outside the last generation. */
  readonly continueFrame: Frame | null;
}

/** The lines from the node at `position` to its parents. */
export interface EdgeLayout {
  readonly position: PedigreePosition;
  /** Its top side leads to the sire, its bottom side leads to the dam, and its left side joins them. */
  readonly bracketFrame: Frame;
  /** A horizontal line from the node to the bracket. Null if the bracket passes behind the node. */
  readonly connectorFrame: Frame | null;
}

export interface ChartLayout {
  readonly size: Size;
  /** The size of the area that holds the animal, its parents and its grandparents. */
  readonly initialAreaSize: Size;
  readonly nodes: readonly NodeLayout[];
  readonly edges: readonly EdgeLayout[];
}

const PADDING = 16;
const REGULAR_NODE_SIZE = { width: 196, height: 64 };
const COMPACT_NODE_SIZE = { width: 228, height: 44 };
const FIRST_COMPACT_GENERATION = 4;
const REGULAR_ROW_GAP = 16;
const COMPACT_ROW_GAP = 6;
const BRACKET_WIDTH = 20;
const COLUMN_GAP = 36;
/** The distance between the left sides of two columns that overlap horizontally. */
const OVERLAP_OFFSET = 82;
const CONTINUE_BUTTON_WIDTH = 52;
const GRANDPARENT_POSITIONS = { first: 4, last: 7 };

function isCompactGeneration(generation: number): boolean {
  return generation >= FIRST_COMPACT_GENERATION;
}

function getNodeSize(generation: number): Size {
  return isCompactGeneration(generation) ? COMPACT_NODE_SIZE : REGULAR_NODE_SIZE;
}

/** Returns the vertical distance between adjacent nodes of `generation`. */
function getRowHeight(generation: number, generationCount: number): number {
  const rowGap = isCompactGeneration(generationCount) ? COMPACT_ROW_GAP : REGULAR_ROW_GAP;
  return (getNodeSize(generationCount).height + rowGap) * 2 ** (generationCount - generation);
}

/** A column overlaps the previous one wherever a child fits vertically between its parents. */
function getColumnLeft(generation: number, generationCount: number): number {
  if (generation === 0) return PADDING;
  const childSize = getNodeSize(generation - 1);
  const heightBetweenParents = getRowHeight(generation, generationCount) - getNodeSize(generation).height;
  const canOverlap = heightBetweenParents >= childSize.height + 2 * REGULAR_ROW_GAP;
  return getColumnLeft(generation - 1, generationCount) + (canOverlap ? OVERLAP_OFFSET : childSize.width + COLUMN_GAP);
}

function getNodeFrame(position: PedigreePosition, generationCount: number): Frame {
  const generation = getGeneration(position);
  const size = getNodeSize(generation);
  const rowIndex = position - 2 ** generation;
  const centerY = PADDING + (rowIndex + 0.5) * getRowHeight(generation, generationCount);
  return { left: getColumnLeft(generation, generationCount), top: centerY - size.height / 2, ...size };
}

function getRight(frame: Frame): number {
  return frame.left + frame.width;
}

function getCenterY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

function getNodeLayout(position: PedigreePosition, generationCount: number): NodeLayout {
  const generation = getGeneration(position);
  const frame = getNodeFrame(position, generationCount);
  const isLastGeneration = generation === generationCount;
  return {
    position,
    frame,
    isCompact: isCompactGeneration(generation),
    continueFrame: isLastGeneration ? { ...frame, left: getRight(frame), width: CONTINUE_BUTTON_WIDTH } : null,
  };
}

function getEdgeLayout(position: PedigreePosition, generationCount: number): EdgeLayout {
  const childFrame = getNodeFrame(position, generationCount);
  const sireFrame = getNodeFrame(getParentPosition(position, 'sire'), generationCount);
  const damFrame = getNodeFrame(getParentPosition(position, 'dam'), generationCount);
  const bracketFrame = {
    left: sireFrame.left - BRACKET_WIDTH,
    top: getCenterY(sireFrame),
    width: BRACKET_WIDTH,
    height: damFrame.top - sireFrame.top,
  };
  const connectorWidth = bracketFrame.left - getRight(childFrame);
  const connectorFrame = { left: getRight(childFrame), top: getCenterY(childFrame), width: connectorWidth, height: 0 };
  return { position, bracketFrame, connectorFrame: connectorWidth > 0 ? connectorFrame : null };
}

/** Lays out a complete pedigree from left to right, with each sire above its dam. All values are in points. */
export function getChartLayout(generationCount: number): ChartLayout {
  const firstGrandparentFrame = getNodeFrame(GRANDPARENT_POSITIONS.first, generationCount);
  const lastGrandparentFrame = getNodeFrame(GRANDPARENT_POSITIONS.last, generationCount);
  const lastColumnRight = getColumnLeft(generationCount, generationCount) + getNodeSize(generationCount).width;
  return {
    size: {
      width: lastColumnRight + CONTINUE_BUTTON_WIDTH + PADDING,
      height: getRowHeight(0, generationCount) + 2 * PADDING,
    },
    initialAreaSize: {
      width: getRight(firstGrandparentFrame) + PADDING,
      height: lastGrandparentFrame.top + lastGrandparentFrame.height - firstGrandparentFrame.top + 2 * PADDING,
    },
    nodes: listPositions(generationCount).map((position) => getNodeLayout(position, generationCount)),
    edges: listPositions(generationCount - 1).map((position) => getEdgeLayout(position, generationCount)),
  };
}
