import { createTestCollection } from '../../../test/builders';
import { pickFile } from '../../../test/import-file';
import { findTable, proposeSheet } from '../../domain/import/table';
import { UNMONITORED } from '../../domain/progress';
import { loadXlsx } from '../../formats/spreadsheet/spreadsheet-libraries';
import { pickImportFile } from './pick-import-file';

let services;
beforeAll(async () => ({ services } = await createTestCollection()));

async function readTable(contents) {
  const { sheets } = await pickFile(services, { contents });
  return findTable(proposeSheet(sheets));
}

async function readCells(contents) {
  return (await readTable(contents)).rows.map(({ cells }) => cells);
}

function createWorkbook(rowsBySheetName, properties = {}, sheetProperties = {}) {
  const { utils, write } = loadXlsx();
  const workbook = { ...utils.book_new(), Workbook: { WBProps: properties } };
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), ...sheetProperties }, name);
  return Buffer.from(write(workbook, { type: 'array', bookType: 'xlsx', compression: true }));
}

test.each([
  ['semicolons', 'Name;Weight\nAsh;1,5\nElm;2'],
  ['tabs', 'Name\tWeight\nAsh\t1,5\nElm\t2'],
  ['quoted commas', 'Name,Weight\n"Ash","1,5"\nElm,2'],
  ['mixed line endings', 'Name;Weight\r\nAsh;1,5\rElm;2\n'],
  ['a byte order mark', '\ufeffName;Weight\nAsh;1,5\nElm;2'],
  ['title rows', 'sep=;\nMy herd, spring, 2026\n\nName;Weight\nAsh;1,5\nElm;2'],
  ['empty rows', 'Name;Weight\n\nAsh;1,5\n;\n  \nElm;2\n\n'],
  ['padded cells', ' Name ; Weight \n  Ash ;1,5 ;\nElm\0;2'],
  ['a repeated header', 'Name;Weight\nAsh;1,5\nName;Weight\nElm;2'],
  ['a header repeated in upper case', 'Name;Weight\nAsh;1,5\nNAME;WEIGHT\nElm;2'],
  ['a totals row', 'Name;Weight\nAsh;1,5\nElm;2\nTotal;3,5'],
])('reads a file with %s', async (_title, contents) => {
  expect(await readCells(contents)).toEqual([
    ['Ash', '1,5'],
    ['Elm', '2'],
  ]);
});

test('does not take a value for the header of a file in another language', async () => {
  expect((await readTable('Imię;Żyje\nAsh;Yes\nElm;No')).headers).toEqual(['Imię', 'Żyje']);
});

test('reports a row of values above the header as skipped', async () => {
  const { skippedRows } = await readTable('My herd\nAsh,m,Oak\nName,Sex,Sire\nElm,f,Oak');
  expect(skippedRows).toEqual([{ rowNumber: 2, cells: ['Ash', 'm', 'Oak'] }]);
});

test('numbers rows as a spreadsheet program does', async () => {
  const { rows } = await readTable('Title\n\nName,Notes\nAsh,"two\nlines"\n\nElm,');
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('reads quoted line breaks across chunks', async () => {
  const notes = `${'a, "b"\n'.repeat(40)}end`;
  const cells = await readCells(`Name,Notes\n${`Ash,"${notes.replaceAll('"', '""')}"\n`.repeat(2000)}`);
  expect(cells).toEqual(Array(2000).fill(['Ash', notes]));
});

test.each([
  ['a chip number in full', { t: 'n', v: 985112004567891 }, '985112004567891'],
  ['a zero-padded number', { t: 'n', v: 7, z: '000' }, '007'],
  ['a date', { t: 'n', v: 45730, z: 'm/d/yy' }, '2025-03-14'],
  ['a year in a date column', { t: 'n', v: 2021, z: 'm/d/yy' }, '2021'],
  ['a formula error', { t: 'e', v: 0x17 }, '#REF!'],
])('reads %s from xlsx', async (_title, cell, expected) => {
  expect(await readCells(createWorkbook({ Herd: [['Name'], [cell]] }))).toEqual([[expected]]);
});

test('reads a date in the 1904 date system', async () => {
  const workbook = createWorkbook({ Herd: [['Born'], [{ t: 'n', v: 44268, z: 'm/d/yy' }]] }, { date1904: true });
  expect(await readCells(workbook)).toEqual([['2025-03-14']]);
});

test('gives each row of a merged cell its value', async () => {
  const rows = [['Name', 'Sex', 'Sire'], ['Ash', 'm', 'Oak'], ['Elm'], ['Fir']];
  const workbook = createWorkbook({ Herd: rows }, {}, { '!merges': [loadXlsx().utils.decode_range('C2:C3')] });
  expect(await readCells(workbook)).toEqual([['Ash', 'm', 'Oak'], ['Elm', '', 'Oak'], ['Fir']]);
});

const HERD_ROWS = [
  ['Name', 'Sex'],
  ['Ash', 'm'],
];

test('proposes the only sheet that lists animals', async () => {
  expect(await readCells(createWorkbook({ About: [['Read me'], ['first']], Herd: HERD_ROWS }))).toEqual([['Ash', 'm']]);
});

test('proposes no sheet if two list animals', async () => {
  const { sheets } = await pickFile(services, { contents: createWorkbook({ Bucks: HERD_ROWS, Does: HERD_ROWS }) });
  expect(proposeSheet(sheets)).toBeNull();
});

function createOversizedWorkbook() {
  const workbook = createWorkbook({ Herd: HERD_ROWS });
  const uncompressedSizeOffset = workbook.indexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(41 * 1024 * 1024, uncompressedSizeOffset);
  return workbook;
}

test.each([
  ['Latin-1 text', () => Buffer.from('Name\nMüsli', 'latin1'), { code: 'importNotUtf8' }],
  ['UTF-16 text', () => Buffer.from('\ufeffName\nAsh', 'utf16le'), { code: 'importNotUtf8' }],
  ['an empty file', () => '', { code: 'importNoRows' }],
  ['a header alone', () => 'Name,Sex\n', { code: 'importNoRows' }],
  ['an unclosed quote', () => 'Name,Sex\nAsh,m\n"Elm,f\nOak,m', { code: 'importUnclosedQuote', rowNumber: 3 }],
  ['100,001 rows', () => `Name\n${'a\n'.repeat(100_001)}`, { code: 'importTooManyRows', maxRowCount: 100_000 }],
  ['501 columns', () => `Name,Sex\n${'a,'.repeat(501)}`, { code: 'importTooManyColumns' }],
  ['over 50 MB of text', () => Buffer.alloc(50 * 1024 * 1024 + 1), { code: 'importFileTooLarge', maxMegabytes: 50 }],
  [
    'a truncated workbook',
    () => createWorkbook({ Herd: HERD_ROWS }).subarray(0, 900),
    { code: 'importUnreadableWorkbook' },
  ],
  ['a workbook that unpacks to over 40 MB', createOversizedWorkbook, { code: 'importWorkbookTooLarge' }],
  [
    '20,001 worksheet rows',
    () => createWorkbook({ Herd: [['Name'], ...Array(20_001).fill([1])] }),
    { code: 'importTooManyWorkbookRows' },
  ],
])('refuses %s', async (_title, createContents, failure) => {
  await expect(pickFile(services, { contents: createContents() })).rejects.toMatchObject({ failure });
});

test('refuses a worksheet far past the row limit without parsing it', async () => {
  const contents = createWorkbook({ Herd: Array(21_000).fill([1]) });
  const readSpy = jest.spyOn(loadXlsx(), 'read');

  await expect(pickFile(services, { contents })).rejects.toMatchObject({
    failure: { code: 'importTooManyWorkbookRows' },
  });

  expect(readSpy).not.toHaveBeenCalled();
});

test('does not count empty worksheet rows toward the limit', async () => {
  const workbook = createWorkbook({ Herd: [...HERD_ROWS, ...Array(21_000).fill([''])] });
  expect(await readCells(workbook)).toEqual([['Ash', 'm']]);
});

test('deletes its copy of a refused file', async () => {
  await expect(pickFile(services, { contents: Buffer.from([0xff]) })).rejects.toThrow();
  expect(await services.fileStore.listDirectory('cache/picked')).toEqual([]);
});

test('resolves with null if the picker is cancelled', async () => {
  expect(await pickImportFile(services, UNMONITORED)).toBeNull();
});
