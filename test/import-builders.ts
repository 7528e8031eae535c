import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { selectAllCustomFields } from '../src/database/custom-field-queries';
import { selectTagsByAnimalId } from '../src/database/tag-queries';
import { createTestCollection } from './builders';
import { importFile, readTreeAnimals } from './import-file';

export function readImportFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures/import', fileName));
}

/** Returns the animals of the collection's tree by name, with the names of their parents, tags and custom fields. */
export async function readNamedAnimals({ services, tree }) {
  const animals = await readTreeAnimals(services, tree.id);
  const namesById = new Map(animals.map(({ id, name }) => [id, name]));
  const fields = await services.database.runQuery(selectAllCustomFields);
  const tagsById = await services.database.runQuery((session) => selectTagsByAnimalId(session, [...namesById.keys()]));
  return Object.fromEntries(
    animals.map((animal) => [
      animal.name,
      {
        ...animal,
        sireName: namesById.get(animal.sireId) ?? null,
        damName: namesById.get(animal.damId) ?? null,
        tagNames: tagsById.get(animal.id)?.map(({ name }) => name) ?? [],
        valuesByLabel: Object.fromEntries(
          fields.filter(({ id }) => id in animal.customValues).map(({ id, label }) => [label, animal.customValues[id]]),
        ),
      },
    ]),
  );
}

/** Imports `contents`, which is bytes or an array of lines, as rabbits into the tree of `collection`. */
export async function importIntoTree(collection, contents, options = {}) {
  const { services, tree } = collection;
  const result = await importFile(services, {
    ...options,
    contents: Array.isArray(contents) ? contents.join('\n') : contents,
    treeId: tree.id,
    answers: { speciesId: tree.defaultSpeciesId, ...options.answers },
  });
  const warningCodes = result.warnings.map(({ code }) => code);
  return { ...result, warningCodes, animals: await readNamedAnimals(collection) };
}

export async function importIntoEmptyTree(contents, options) {
  return importIntoTree(await createTestCollection(), contents, options);
}
