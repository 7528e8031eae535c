import type { PaperSize } from '../settings/settings';

// Lengths are in points unless stated otherwise, and positions are relative to the page's top left corner.

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Frame extends Size {
  readonly left: number;
  readonly top: number;
}

export type Typeface = 'serifSemiBold' | 'sansRegular' | 'sansSemiBold';

export interface Font {
  readonly typeface: Typeface;
  /** In em. */
  readonly letterSpacing?: number;
}

export interface TextStyle extends Font {
  readonly fontSize: number;
  readonly color: string;
  readonly textAlign?: 'left' | 'center' | 'right';
}

export interface SexSymbol {
  readonly sex: 'male' | 'female';
  readonly color: string;
}

/** One line of text, centred vertically in `frame`. It never wraps. */
export interface TextElement {
  readonly kind: 'text';
  readonly frame: Frame;
  readonly text: string;
  /** An upper bound of the rendered width of `text`. */
  readonly textWidth: number;
  readonly style: TextStyle;
  readonly sexSymbol?: SexSymbol;
}

export interface BoxElement {
  readonly kind: 'box';
  readonly frame: Frame;
  readonly fillColor?: string;
  readonly border?: { readonly color: string; readonly width: number; readonly isDashed?: boolean };
  readonly cornerRadius?: number;
}

export interface ImageElement {
  readonly kind: 'image';
  readonly frame: Frame;
  readonly dataUri: string;
  readonly contentFit: 'cover' | 'contain';
  readonly cornerRadius?: number;
}

export type PageElement = TextElement | BoxElement | ImageElement;

/** A page whose elements are in painting and reading order. The PDF and its on-screen preview both draw it. */
export interface PageLayout extends Size {
  readonly elements: readonly PageElement[];
}

export const LANDSCAPE_PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 842, height: 595 },
  letter: { width: 792, height: 612 },
};

export function insetFrame({ left, top, width, height }: Frame, horizontalInset: number, verticalInset: number): Frame {
  return {
    left: left + horizontalInset,
    top: top + verticalInset,
    width: width - 2 * horizontalInset,
    height: height - 2 * verticalInset,
  };
}
