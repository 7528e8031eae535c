import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Sheet } from '../../domain/import/table';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useServices } from '../../hooks/use-services';
import { importAnimals, type ImportResult } from '../../operations/import/import-animals';
import type { ImportFile } from '../../operations/import/pick-import-file';
import { type ImportPreview, previewImport } from '../../operations/import/preview-import';
import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';
import { SourceGroup } from './source-group';
import { useImportForm } from './use-import-form';
import { useIsSlow } from './use-is-slow';

interface SheetImportProps {
  file: ImportFile;
  sheet: Sheet;
  onChangeSheet: () => void;
}

/** Leads from the mapping of one sheet through its preview to the result. */
export function SheetImport({ file, sheet, onChangeSheet }: SheetImportProps): ReactElement {
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const form = useImportForm(file.fileName, sheet);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const checking = useLongOperation(previewImport, { isReadOnly: true, onSuccess: setPreview });
  const importing = useLongOperation(importAnimals, {
    onSuccess: (importResult) => {
      haptics.playFeedback('success');
      setResult(importResult);
    },
  });
  const isBusy = checking.isPending || importing.isPending;
  const isSlow = useIsSlow(isBusy);

  function loadPreview(separateKeys: readonly string[]): void {
    const { table, mapping, fieldLabels, answers, destination } = form;
    Keyboard.dismiss();
    checking.run({ table, mapping, fieldLabels, answers, separateKeys, localizer, ...destination });
  }

  if (result) return <ResultStep result={result} />;
  if (isSlow && importing.isPending) return <ProgressStep phase="importing" operation={importing} />;
  if (isSlow) return <ProgressStep phase="checking" operation={checking} />;
  if (preview) {
    return (
      <PreviewStep
        preview={preview}
        isBusy={isBusy}
        onBack={() => setPreview(null)}
        onSeparate={({ importKey }) => loadPreview([...preview.request.separateKeys, importKey])}
        onImport={() => importing.run(preview.request)}
      />
    );
  }
  return (
    <MappingStep form={form} isBusy={isBusy} onPreview={() => loadPreview([])}>
      <SourceGroup form={form} file={file} sheet={sheet} onChangeSheet={onChangeSheet} />
    </MappingStep>
  );
}
