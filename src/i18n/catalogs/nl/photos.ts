import type * as english from '../en/photos';

export const photos: typeof english.photos = {};

export const photosFailures: typeof english.photosFailures = {};
