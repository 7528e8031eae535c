import type { StoragePath } from './file-store';

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

export interface ImageEncodingRequest {
  readonly sourcePath: StoragePath;
  readonly destinationPath: StoragePath;
  /** A larger image is scaled down until its longer edge has this length. A smaller one keeps its size. */
  readonly maxEdgePixels: number;
  /** Use `png` for logos: in a JPEG, Android turns transparent pixels black. */
  readonly format: 'jpeg' | 'png';
}

export interface ImageProcessor {
  /**
   * Writes the image upright and without its metadata, including GPS data, and returns the written size.
   * Rejects with the `invalidValue` failure if the source cannot be decoded, and with `storageFull` on a full disk.
   */
  readonly encodeImage: (request: ImageEncodingRequest) => Promise<ImageSize>;
}
