import Archive from 'lucide-react-native/icons/archive';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { BackupKind } from '../../domain/backup/backup';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { describeRecordCounts, formatFileSize, formatTimestamp } from '../../i18n/backup-text';
import type { Localizer } from '../../i18n/localizer';
import type { LocalBackup } from '../../operations/backup/local-backups';
import { IconTile, type IconTileProps } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export const BACKUP_TILES: Record<BackupKind, IconTileProps> = {
  manual: { icon: Archive, tone: 'primary' },
  beforeRestore: { icon: Undo2, tone: 'neutral' },
  rawFiles: { icon: FileX, tone: 'warning' },
};

export function getBackupTitle(localizer: Localizer, { summary, fileName }: LocalBackup): string {
  return summary ? formatTimestamp(localizer, summary.createdAt) : fileName;
}

function describeBackup(localizer: Localizer, { summary, byteCount }: LocalBackup): string {
  const size = formatFileSize(localizer, byteCount);
  if (!summary) return size;
  const kindLabel = localizer.t(`backup.kinds.${summary.kind}`);
  if (summary.kind === 'rawFiles') return joinDetails([kindLabel, size]);
  const contents = joinDetails([describeRecordCounts(localizer, summary.recordCounts), size]);
  return summary.kind === 'manual' ? contents : `${kindLabel}\n${contents}`;
}

interface LocalBackupRowsProps {
  backups: readonly LocalBackup[];
  onSelect?: (backup: LocalBackup) => void;
}

export function LocalBackupRows({ backups, onSelect }: LocalBackupRowsProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <RowGroup>
      {backups.map((backup) => (
        <ListRow
          key={backup.id}
          leading={<IconTile {...BACKUP_TILES[backup.summary?.kind ?? 'manual']} />}
          title={getBackupTitle(localizer, backup)}
          titleVariant="bodyMedium"
          subtitle={describeBackup(localizer, backup)}
          onPress={onSelect && ((): void => onSelect(backup))}
        />
      ))}
    </RowGroup>
  );
}
