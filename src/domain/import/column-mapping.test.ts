import { assignTarget, proposeMapping } from './column-mapping';
import { findTable } from './table';

function mapLines(...lines) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split(',') }));
  return proposeMapping(findTable({ name: '', rows }));
}

test.each([
  'NAME,Gender,date_of_birth,Sire’s name,Dam,Reg #',
  'Name,Geschlecht,Geb.-Datum,Vater,Name der Mutter,Zuchtbuchnummer',
  'Name des Hundes,Geschl.,geb. am,Vater,Mutter,ZB-Nr.',
  'Horse,Sex,Foaled,Sire,Dam,Reg. No.',
  'Nom,Sexe,Né(e) le,Nom du père,Mère,N° d’inscription',
  'Nombre,Sexo,Fecha de nacimiento,Padre,Madre,Nº de registro',
  'Nome,Sesso,Data di nascita,Padre,Nome della madre,Numero di registrazione',
  'Nome,Sexo,Data de nascimento,Pai,Mãe,Registro',
  'Naam,Geslacht,Geboortedatum (dd-mm-jjjj),Vader,Moeder,Stamboeknummer',
])('proposeMapping recognizes %s', (headers) => {
  expect(mapLines(headers)).toEqual(['name', 'sex', 'birthDate', 'sire', 'dam', 'registrationNo']);
});

test('proposeMapping recognizes the headers of BreedMate', () => {
  expect(mapLines('Name,Sire,Dam,Sex,DOB,Died Date,Registration,PreTitle,PostTitle').join()).toBe(
    'name,sire,dam,sex,birthDate,deathDate,registrationNo,custom,custom',
  );
});

test.each(['Sire colour', 'Grandsire', 'Dam’s sire', 'Hutch'])('proposeMapping leaves out %s', (header) => {
  expect(mapLines(`Name,${header}`)).toEqual(['name', 'omitted']);
});

test.each([
  ['True', 'isDeceased'],
  ['2025-08-30', 'deathDate'],
])('proposeMapping maps a Deceased column that holds %s to %s', (cell, expected) => {
  expect(mapLines('Name,Deceased', `Willow,${cell}`)).toEqual(['name', expected]);
});

test('proposeMapping prefers a birth date to a birth year', () => {
  expect(mapLines('Name,Birth year,DOB')).toEqual(['name', 'custom', 'birthDate']);
});

test('proposeMapping takes an ear tag as the id if nothing else identifies the animals', () => {
  expect(mapLines('Ear tag,Sire')).toEqual(['id', 'sire']);
});

test('assignTarget takes a single-column target from the column that had it', () => {
  expect(assignTarget(['name', 'custom'], 1, 'name')).toEqual(['omitted', 'name']);
});
