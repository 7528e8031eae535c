export const photos = {};

export const photosFailures = {};
