import type { Timestamp } from '../dates/iso-date';

export const MAX_PHOTO_EDGE_PIXELS = 2048;

/** A 4:3 photo of this size prints at about 200 dpi in the certificate's largest portrait. */
export const MAX_THUMBNAIL_EDGE_PIXELS = 480;

export const MAX_LOGO_EDGE_PIXELS = 320;

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** An encoded photo whose files are in the staging directory. It has no row yet. */
export interface StagedPhoto {
  readonly fileName: string;
  readonly width: number;
  readonly height: number;
  readonly takenAt: Timestamp | null;
}

export interface Photo extends StagedPhoto {
  readonly id: string;
  readonly animalId: string;
  readonly sortOrder: number;
}

export interface AnimalPhoto extends Photo {
  readonly isPrimary: boolean;
}
