import type { SampleTree } from '../sample-tree';

export const PYTHON_TREE: SampleTree = {
  key: 'pythons',
  name: 'Ball Pythons',
  createdDate: '2025-06-21',
  speciesKey: 'ballPython',
  breed: null,
  ownedAnimals: [
    ['cleo', 'Cleo', 'female', '2019', 'Normal', null],
    ['mango', 'Mango', 'male', '2021-07-24', 'Banana', null],
    ['domino', 'Domino', 'male', '2022-08-15', 'Pied', null, 'atlas', 'nyx'],
    ['sahara', 'Sahara', 'female', '2021-09-03', 'Pastel', null, 'atlas'],
    ['luna', 'Luna', 'female', '2023-06', 'Albino', null],
    ['pixel', 'Pixel', 'female', '2026-07-28', 'Pied', 'WB-26-01', 'domino', 'sahara'],
    ['dune', 'Dune', 'male', '2026-07-28', 'Pastel', 'WB-26-02', 'domino', 'sahara'],
    ['kofi', 'Kofi', 'male', '2026-07-28', 'Normal', 'WB-26-03', 'domino', 'sahara'],
  ],
  externalAnimals: [
    ['atlas', 'Atlas', 'male', '2016', 'Pastel Pied', null],
    ['nyx', 'Nyx', 'female', '2015', 'Normal', null],
  ],
  deathDates: {},
  notes: { cleo: 'Stops feeding every winter and starts again in spring.' },
  customFields: [
    { key: 'genotype', label: 'Genotype', type: 'text', showOnCertificate: true },
    { key: 'python-weight', label: 'Weight', type: 'weight', showOnCertificate: false },
    { key: 'length', label: 'Length', type: 'number', unit: 'cm', showOnCertificate: false },
    { key: 'frozen-thawed', label: 'Takes frozen-thawed', type: 'bool', showOnCertificate: false },
  ],
  customFieldValues: {
    cleo: ['100% het Albino', '2140', '138', 'true'],
    mango: ['Banana, 100% het Albino', '1080', '104', 'true'],
    domino: ['Pied', '960', '98.5', 'true'],
    sahara: ['Pastel, 100% het Pied', '1820', '127', 'true'],
    luna: ['Albino', '1560', '116', 'true'],
    pixel: ['Pied', '210', '56', 'true'],
    dune: ['Pastel, 100% het Pied', '185', '53.5', 'true'],
    kofi: ['100% het Pied', '160', '51', 'false'],
    atlas: ['Pastel, Pied'],
    nyx: ['100% het Pied'],
  },
  sales: [
    ['dune', 'available', '2026-10-18', 14000],
    ['pixel', 'reserved', '2026-12-29', 32500, 'Daniel Reyes. Collecting when the weather is milder.'],
  ],
  breeding: {
    gestationDays: 150,
    milestones: [],
    plans: [['plan-luna', 'mango', 'luna', 'mated', '2026-12-05']],
    journalNotes: [['plan-luna', '2026-12-06', 'Locked overnight.']],
    litters: [
      {
        key: 'litter-sahara',
        sireKey: 'domino',
        damKey: 'sahara',
        birthDate: '2026-07-28',
        bornCount: 4,
        aliveCount: 3,
        notes: 'Four eggs, 57 days at 31.5 °C.',
      },
    ],
  },
};
