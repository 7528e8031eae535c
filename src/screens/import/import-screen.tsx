import { type ReactElement, useState } from 'react';

import { proposeSheet, type Sheet } from '../../domain/import/table';
import type { ImportFile } from '../../operations/import/pick-import-file';
import { FileStep } from './file-step';
import { SheetImport } from './sheet-import';
import { SheetStep } from './sheet-step';

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  function acceptFile(pickedFile: ImportFile): void {
    setFile(pickedFile);
    setSheet(proposeSheet(pickedFile.sheets));
  }

  if (!file) return <FileStep onPicked={acceptFile} />;
  if (!sheet) return <SheetStep file={file} onSelect={setSheet} />;
  return <SheetImport file={file} sheet={sheet} onChangeSheet={() => setSheet(null)} />;
}
