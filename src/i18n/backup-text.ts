import { BYTES_PER_MEGABYTE, type RecordCounts } from '../domain/backup/backup';
import { type Timestamp, toIsoDate } from '../domain/dates/iso-date';
import { FailureError } from '../domain/failures/failure';
import { joinDetails } from './animal-text';
import type { Localizer } from './localizer';

const MEGABYTES_PER_GIGABYTE = 1000;

/** Formats the date and time of day in the device's current time zone. */
export function formatTimestamp({ formatDate, deviceLocale }: Localizer, timestamp: Timestamp): string {
  const time = new Date(timestamp);
  const timeFormat = new Intl.DateTimeFormat(deviceLocale.languageTag, { hour: 'numeric', minute: '2-digit' });
  return `${formatDate(toIsoDate(time))}, ${timeFormat.format(time)}`;
}

function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10) / 10;
}

export function formatFileSize({ t }: Localizer, byteCount: number): string {
  const megabyteCount = byteCount / BYTES_PER_MEGABYTE;
  if (megabyteCount < MEGABYTES_PER_GIGABYTE) return t('backup.megabytes', { size: roundUpToTenth(megabyteCount) });
  return t('backup.gigabytes', { size: roundUpToTenth(megabyteCount / MEGABYTES_PER_GIGABYTE) });
}

export function describeRecordCounts({ t }: Localizer, { animals = 0, photos = 0 }: RecordCounts): string {
  return joinDetails([t('animals.count', { count: animals }), t('photos.count', { count: photos })]);
}

/** Returns null for an error that has no title of its own. */
export function getBackupErrorTitle({ t }: Localizer, error: Error): string | null {
  const code = error instanceof FailureError ? error.failure.code : null;
  switch (code) {
    case 'backupDamaged':
    case 'notABackup':
    case 'backupTooNew':
    case 'backupTooLarge':
      return t(`backup.failureTitles.${code}`);
    case 'notEnoughSpace':
    case 'storageFull':
      return t('backup.failureTitles.notEnoughSpace');
    default:
      return null;
  }
}
