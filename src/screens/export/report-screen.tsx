import { Redirect, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { CloseHeader } from '../../components/close-header';
import { ProgressState } from '../../components/progress-state';
import { QueryContent } from '../../components/query-content';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { parseFilterParameter } from '../../domain/animals/filter-parameter';
import type { PrivateColumn } from '../../domain/documents/report';
import { listReportScopes } from '../../domain/documents/report-scope';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { previewReport } from '../../operations/report/preview-report';
import { shareReport } from '../../operations/report/share-report';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { BreederProfileRow } from './breeder-profile-row';
import { PaperSizeSection } from './paper-size-section';
import { PrivateColumnsSection } from './private-columns-section';
import { ReportPagePreview } from './report-page-preview';
import { ReportScopeSection } from './report-scope-section';

function ReportForm({ listFilter }: { listFilter: AnimalFilter }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const scopes = listReportScopes(listFilter);
  const [scope, setScope] = useState(scopes[0]);
  const [privateColumns, setPrivateColumns] = useState<readonly PrivateColumn[]>([]);
  // The system cannot interrupt printing, so a cancelled export can stay pending while the form shows again.
  const [isCancelled, setIsCancelled] = useState(false);
  const request = { filter: scope.filter, privateColumns };
  const query = useOperationQuery(['report', request], (services) => previewReport(services, localizer, request), {
    keepsPreviousData: true,
  });
  const sharing = useLongOperation(shareReport, { isReadOnly: true });

  function startExport(): void {
    setIsCancelled(false);
    sharing.run(localizer, request);
  }

  function cancelExport(): void {
    setIsCancelled(true);
    sharing.cancel();
  }

  const header = <CloseHeader title={t('report.title')} />;
  if (sharing.isPending && !isCancelled) {
    return (
      <Screen header={header}>
        <ProgressState
          icon={FileText}
          title={t('report.creating')}
          message={t('report.creatingHint')}
          progress={sharing.progress}
          onCancel={cancelExport}
        />
      </Screen>
    );
  }

  const shareButton = (
    <Button
      icon={Share}
      label={t('certificate.export.share')}
      isBusy={sharing.isPending}
      isDisabled={query.data?.failure !== null}
      onPress={startExport}
    />
  );
  return (
    <Screen header={header} footer={query.isSuccess ? shareButton : null}>
      <QueryContent query={query}>
        {(preview) => (
          <ScrollContent>
            <ReportPagePreview preview={preview} />
            <ReportScopeSection scopes={scopes} selectedName={scope.name} onSelect={setScope} />
            <PrivateColumnsSection privateColumns={privateColumns} onChange={setPrivateColumns} />
            <PaperSizeSection />
            <BreederProfileRow />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

/** Exports the animals of the `filter` parameter, or else those of the active tree. */
export function ReportScreen(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const tree = useActiveTree();
  if (!tree) return <Redirect href="/" />;
  return <ReportForm listFilter={parseFilterParameter(filter) ?? { treeId: tree.id }} />;
}
