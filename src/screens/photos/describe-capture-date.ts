import { toIsoDate } from '../../domain/dates/iso-date';
import type { Photo } from '../../domain/photos/photo';
import type { Localizer } from '../../i18n/localizer';

export function describeCaptureDate({ t }: Localizer, { takenAt }: Photo): string | null {
  return takenAt && t('photos.takenOn', { takenDate: toIsoDate(new Date(takenAt)) });
}
