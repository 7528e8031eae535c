import type { Frame, PageElement } from '../../domain/documents/page-layout';
import { TILE_RADIUS_RATIO } from '../../ui/tokens';
import { MINIMUM_FONT_SIZE } from '../layout/density';
import { measureText } from '../layout/measure-text';
import type { CertificateAnimal } from './certificate';
import { COLORS_BY_SEX } from './certificate-colors';

const FONT_SIZE_RATIO = 0.34;

export const MINIMUM_PORTRAIT_SIZE = Math.ceil(MINIMUM_FONT_SIZE / FONT_SIZE_RATIO);

/** Returns the initials of the first and last word ("BP" for Ball python), or two letters of a single word ("Ra"). */
export function getSpeciesInitials(speciesName: string): string {
  const [firstWord = '', ...otherWords] = speciesName.split(/[\s()-]+/).filter((word) => word !== '');
  const [firstLetter = '', secondLetter = ''] = firstWord;
  const [lastInitial] = otherWords.pop()?.replace(/^.['’]/, '') ?? '';
  return firstLetter.toUpperCase() + (lastInitial?.toUpperCase() ?? secondLetter);
}

/** Fills the square `frame` with the animal's photo, or with the species initials if it has none. */
export function layOutPortrait(animal: CertificateAnimal, speciesName: string, frame: Frame): PageElement[] {
  const cornerRadius = frame.width * TILE_RADIUS_RATIO;
  if (animal.photoDataUri) {
    return [{ kind: 'image', frame, dataUri: animal.photoDataUri, contentFit: 'cover', cornerRadius }];
  }
  const { foreground, portraitFill } = COLORS_BY_SEX[animal.sex];
  const text = getSpeciesInitials(speciesName);
  const fontSize = frame.width * FONT_SIZE_RATIO;
  return [
    { kind: 'box', frame, fillColor: portraitFill, cornerRadius },
    {
      kind: 'text',
      frame,
      text,
      textWidth: measureText(text, { typeface: 'serifSemiBold' }) * fontSize,
      style: { typeface: 'serifSemiBold', fontSize, color: foreground, textAlign: 'center' },
    },
  ];
}
