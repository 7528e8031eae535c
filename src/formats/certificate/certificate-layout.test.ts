import { buildCertificate, createTestLocalizer, LONGEST_NAMES } from '../../../test/certificate-builders';
import { layOutCertificate } from './certificate-layout';

function listElements(certificate, kind, language = 'en') {
  const { elements } = layOutCertificate(certificate, 'a4', createTestLocalizer(language));
  return elements.filter((element) => element.kind === kind);
}

function listLines(certificate, language = 'en') {
  return listElements(certificate, 'text', language).map((line) => line.text);
}

/** Returns the box that precedes the line `name`, and the phrases from `name` up to the next box. */
function findCell(certificate, name) {
  const { elements } = layOutCertificate(certificate, 'a4', createTestLocalizer());
  const startIndex = elements.findIndex((element) => element.text === name);
  const endIndex = elements.findIndex((element, index) => index > startIndex && element.kind === 'box');
  const phrases = elements.slice(startIndex, endIndex).flatMap((line) => line.text.split(' · '));
  return { frame: elements[startIndex - 1].frame, phrases };
}

describe('detail by generation', () => {
  const certificate = buildCertificate(5, () => ({
    deathDate: '2025',
    extraFacts: [{ label: 'Ear number', value: 'WB14' }],
  }));

  test('generation 3 has every field', () => {
    expect(findCell(certificate, 'Animal 8').phrases).toEqual([
      'Animal 8',
      'Holland Lop',
      'Black tortoise',
      'Reg. HL-1008',
      'Born 11 May 2021',
      'Died 2025',
      'Ear number WB14',
    ]);
  });

  test('generation 4 has only the registration number after the name', () => {
    expect(findCell(certificate, 'Animal 16').phrases).toEqual(['Animal 16', 'Reg. HL-1016']);
  });

  test('generation 5 has only the name', () => {
    expect(findCell(certificate, 'Animal 32').phrases).toEqual(['Animal 32']);
  });
});

test('a cell starts level with the cell of its sire', () => {
  const certificate = buildCertificate(5);

  expect(findCell(certificate, 'Animal 42').frame.top).toBeCloseTo(findCell(certificate, 'Animal 21').frame.top);
});

test.each([
  [3, 14],
  [4, 30],
  [5, 62],
])('%i generations without ancestors print Unknown %i times', (generationCount, expectedCount) => {
  const lines = listLines({ ...buildCertificate(generationCount), ancestorsByPosition: new Map() });

  expect(lines.filter((line) => line === 'Unknown')).toHaveLength(expectedCount);
});

test('omits the row of a field that the subject lacks', () => {
  expect(listLines(buildCertificate(3, () => ({ color: null })))).not.toContain('Colour');
});

test('prints the species initials for an animal without a photo', () => {
  expect(listLines(buildCertificate(3))).toContain('Ra');
});

test('prints the 15 photos through generation 3', () => {
  const certificate = buildCertificate(4, () => ({ photoDataUri: 'data:photo' }));

  expect(listElements(certificate, 'image')).toHaveLength(15);
});

test('prints the logo of the breeder', () => {
  const certificate = buildCertificate(3);
  const breeder = { ...certificate.breeder, logoDataUri: 'data:logo' };

  expect(listElements({ ...certificate, breeder }, 'image')).toMatchObject([{ dataUri: 'data:logo' }]);
});

test('ends with the statement beside the signature lines', () => {
  expect(listLines(buildCertificate(3)).slice(-5)).toEqual([
    'I certify that this pedigree is correct to the best of my knowledge.',
    'Issued by the breeder, not by a registry.',
    'Sold to',
    'Signature',
    'Date',
  ]);
});

test('marks a planned litter in the heading', () => {
  expect(listLines({ ...buildCertificate(3), isPlannedLitter: true })[0]).toBe('PEDIGREE OF A PLANNED LITTER');
});

test.each([
  ['en', 'CERTIFICATE OF PEDIGREE'],
  ['de', 'AHNENTAFEL'],
  ['fr', 'CERTIFICAT DE GÉNÉALOGIE'],
  ['es', 'CERTIFICADO DE PEDIGRÍ'],
  ['it', 'CERTIFICATO GENEALOGICO'],
  ['pt', 'CERTIFICADO DE PEDIGREE'],
  ['nl', 'AFSTAMMINGSBEWIJS'],
])('the heading in %s is %s', (language, expectedHeading) => {
  expect(listLines(buildCertificate(5), language)[0]).toBe(expectedHeading);
});

test('returns null instead of clipping text that exceeds the page', () => {
  const text = LONGEST_NAMES.Japanese;
  const certificate = buildCertificate(5, () => ({ name: text, breed: text, color: text }));

  expect(layOutCertificate(certificate, 'a4', createTestLocalizer())).toBeNull();
});
