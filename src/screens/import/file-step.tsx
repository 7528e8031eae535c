import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { HeroHeading } from '../../components/hero-heading';
import { CSV_LIMITS, XLSX_LIMITS } from '../../domain/import/import-limits';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { describeError } from '../../i18n/describe-failure';
import { type ImportFile, pickImportFile } from '../../operations/import/pick-import-file';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ImportIllustration } from './import-illustration';
import { ProgressStep } from './progress-step';

const SOURCES = [
  { key: 'spreadsheet', icon: FileSpreadsheet },
  { key: 'program', icon: Monitor },
  { key: 'breeder', icon: Network },
] as const;

const LIMIT_PARAMETERS = {
  csvRowCount: CSV_LIMITS.maxRowCount,
  csvMegabytes: CSV_LIMITS.maxMegabytes,
  xlsxRowCount: XLSX_LIMITS.maxRowCount,
  xlsxMegabytes: XLSX_LIMITS.maxMegabytes,
};

export function FileStep({ onPicked }: { onPicked: (file: ImportFile) => void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [error, setError] = useState<Error | null>(null);
  const reading = useLongOperation(pickImportFile, {
    isReadOnly: true,
    onSuccess: (file) => {
      if (file) onPicked(file);
    },
    onError: setError,
  });

  // The progress is 0 while the file picker is open.
  if (reading.isPending && reading.progress > 0) return <ProgressStep phase="reading" operation={reading} />;

  const label = t(error ? 'importing.pick.chooseAnother' : 'importing.pick.choose');
  return (
    <Screen
      header={<BackHeader title={t('importing.title')} />}
      footer={<Button label={label} isBusy={reading.isPending} onPress={() => reading.run()} />}
    >
      {error ? (
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('importing.pick.failureTitle')}
          message={describeError(localizer, error)}
        />
      ) : (
        <ScrollContent contentContainerStyle={styles.content}>
          <ImportIllustration />
          <HeroHeading title={t('importing.pick.title')} message={t('importing.pick.message')} />
          <RowGroup>
            {SOURCES.map(({ key, icon }) => (
              <ListRow
                key={key}
                title={t(`importing.pick.${key}.title`)}
                titleVariant="bodyStrong"
                subtitle={t(`importing.pick.${key}.description`)}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textMuted" style={styles.limits}>
            {t('importing.pick.limits', LIMIT_PARAMETERS)}
          </Text>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  limits: { textAlign: 'center' },
});
