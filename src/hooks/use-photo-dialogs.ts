import { hasFailureCode } from '../domain/failures/failure';
import { describeError } from '../i18n/describe-failure';
import { useDialogs } from './use-dialogs';
import { useLocalizer } from './use-localizer';
import { useServices } from './use-services';

interface PhotoDialogs {
  /** Explains a denied permission with a link to the system settings, and shows any other error as usual. */
  readonly showPickerError: (error: Error) => void;
  /** Shows nothing if `unreadableCount` is 0. */
  readonly reportUnreadableImages: (unreadableCount: number) => void;
}

function isPermissionError(error: Error): boolean {
  return hasFailureCode(error, 'cameraDenied') || hasFailureCode(error, 'libraryDenied');
}

export function usePhotoDialogs(): PhotoDialogs {
  const { appEnvironment, dialogs } = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { showError } = useDialogs();

  async function offerSystemSettings(error: Error): Promise<void> {
    const isAccepted = await dialogs.showDialog({
      title: t('photos.deniedTitle'),
      message: describeError(localizer, error),
      buttons: [
        { label: t('common.cancel'), choice: false, style: 'cancel' },
        { label: t('common.openSettings'), choice: true },
      ],
    });
    if (isAccepted) await appEnvironment.openSystemSettings();
  }

  function showPickerError(error: Error): void {
    if (isPermissionError(error)) offerSystemSettings(error).catch(showError);
    else showError(error);
  }

  function reportUnreadableImages(unreadableCount: number): void {
    if (unreadableCount === 0) return;
    void dialogs.showDialog({
      title: t('photos.unreadableTitle', { count: unreadableCount }),
      message: t('photos.unreadableMessage'),
      buttons: [{ label: t('common.ok'), choice: null }],
    });
  }

  return { showPickerError, reportUnreadableImages };
}
