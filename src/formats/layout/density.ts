export const MINIMUM_FONT_SIZE = 6;

/** How tightly a block is set. */
export interface Density {
  /** Multiplies preferred font sizes, down to `MINIMUM_FONT_SIZE`. */
  readonly fontScale: number;
  /** In em. */
  readonly lineHeight: number;
  /** Multiplies optional padding and gaps. */
  readonly spacingScale: number;
  /** The fraction of its preferred width that a block keeps when its neighbours need more. */
  readonly minimumWidthRatio: number;
  /** True if decorations are omitted and lines break inside phrases and words, to leave all space to the text. */
  readonly isTightest?: boolean;
}

/** In order of preference. */
export const DENSITIES: readonly Density[] = [
  { fontScale: 1, lineHeight: 1.32, spacingScale: 1, minimumWidthRatio: 0.88 },
  { fontScale: 0.93, lineHeight: 1.26, spacingScale: 0.85, minimumWidthRatio: 0.82 },
  { fontScale: 0.85, lineHeight: 1.2, spacingScale: 0.7, minimumWidthRatio: 0.76 },
  { fontScale: 0.75, lineHeight: 1.15, spacingScale: 0.5, minimumWidthRatio: 0.68 },
  { fontScale: 0.6, lineHeight: 1.07, spacingScale: 0.3, minimumWidthRatio: 0.55 },
  { fontScale: 0.4, lineHeight: 1.07, spacingScale: 0, minimumWidthRatio: 0.25, isTightest: true },
];

export function scaleFontSize(preferredFontSize: number, density: Density): number {
  return Math.max(preferredFontSize * density.fontScale, MINIMUM_FONT_SIZE);
}
