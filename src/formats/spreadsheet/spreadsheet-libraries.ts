// An inline `require` evaluates a library on first use instead of at start-up. Unlike `import()`, it behaves the same
// in Metro, in Jest and under `node --jitless`.
import type * as Xlsx from '@e965/xlsx';
import type * as Papaparse from 'papaparse';

export function loadPapaparse(): typeof Papaparse {
  return require('papaparse') as typeof Papaparse;
}

/** Loads SheetJS's "mini" build, which omits the legacy formats and needs no Node module. */
export function loadXlsx(): typeof Xlsx {
  return require('@e965/xlsx/dist/xlsx.mini.min') as typeof Xlsx;
}
