export const breeding = {};

export const breedingFailures = {};
