import { useMemo, useState } from 'react';

import type { ColumnTarget } from '../../domain/import/column-headers';
import { assignTarget, type ColumnMapping, proposeMapping } from '../../domain/import/column-mapping';
import { type ImportDestination, proposeDestination } from '../../domain/import/destination';
import type { ImportSource } from '../../domain/import/import-context';
import { type ImportAnswers, type ImportQuestion, inspectTable } from '../../domain/import/questions';
import { findHeaderRow, findTable, type Sheet, type Table } from '../../domain/import/table';
import { useActiveTree, useAppState } from '../../hooks/use-app-state';
import { useToday } from '../../hooks/use-today';

/** The keeper's decisions about one sheet, which start as the app's proposal. */
export interface ImportForm {
  readonly table: Table;
  /** Null if the header row was recognized, so that there is nothing to choose. */
  readonly hasHeaderRow: boolean | null;
  readonly mapping: ColumnMapping;
  readonly fieldLabels: ImportSource['fieldLabels'];
  readonly questions: readonly ImportQuestion[];
  readonly answers: ImportAnswers;
  readonly destination: ImportDestination;
  readonly hasChanges: boolean;
  readonly setHasHeaderRow: (hasHeaderRow: boolean) => void;
  readonly setColumn: (columnIndex: number, target: ColumnTarget, fieldLabel?: string) => void;
  readonly keepAllColumns: () => void;
  readonly setAnswer: (question: ImportQuestion, answer: string) => void;
  readonly setDestination: (destination: ImportDestination) => void;
}

export function useImportForm(fileName: string, sheet: Sheet): ImportForm {
  const today = useToday();
  const { trees, isPremium } = useAppState();
  const activeTree = useActiveTree();
  const isHeaderKnown = useMemo(() => findHeaderRow(sheet).knownHeaderCount > 1, [sheet]);
  const [hasHeaderRow, setHasHeaderRow] = useState(true);
  const table = useMemo(() => findTable(sheet, hasHeaderRow), [sheet, hasHeaderRow]);
  const [proposedMapping] = useState(() => proposeMapping(table));
  const [mapping, setMapping] = useState(proposedMapping);
  const [fieldLabels, setFieldLabels] = useState<ImportSource['fieldLabels']>({});
  const { questions, settledAnswers } = useMemo(() => inspectTable(table, mapping, today), [table, mapping, today]);
  const [givenAnswers, setGivenAnswers] = useState<ImportAnswers>({});
  const [destination, setDestination] = useState(() =>
    proposeDestination({ fileName, isOwnFormat: table.isOwnFormat, trees, activeTree, isPremium }),
  );

  function setColumn(columnIndex: number, target: ColumnTarget, fieldLabel?: string): void {
    setMapping(assignTarget(mapping, columnIndex, target));
    setFieldLabels({ ...fieldLabels, [columnIndex]: fieldLabel });
  }

  return {
    table,
    hasHeaderRow: isHeaderKnown ? null : hasHeaderRow,
    mapping,
    fieldLabels,
    questions,
    answers: { ...givenAnswers, ...settledAnswers },
    destination,
    hasChanges: mapping !== proposedMapping || Object.keys(givenAnswers).length > 0,
    setHasHeaderRow,
    setColumn,
    keepAllColumns: () => setMapping(mapping.map((target) => (target === 'omitted' ? 'custom' : target))),
    setAnswer: ({ id }, answer) => setGivenAnswers((answers) => ({ ...answers, [id]: answer })),
    setDestination,
  };
}
