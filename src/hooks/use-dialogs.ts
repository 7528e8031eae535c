import { describeError } from '../i18n/describe-failure';
import { useLocalizer } from './use-localizer';
import { useServices } from './use-services';

interface ConfirmationRequest {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
}

interface AppDialogs {
  readonly showError: (error: Error) => void;
  /** Asks before an action that discards data. */
  readonly confirmDestruction: (request: ConfirmationRequest) => void;
}

export function useDialogs(): AppDialogs {
  const { dialogs, haptics } = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;

  function showError(error: Error): void {
    haptics.playFeedback('error');
    void dialogs.showDialog({
      title: t('common.error.actionTitle'),
      message: describeError(localizer, error),
      buttons: [{ label: t('common.ok'), choice: null }],
    });
  }

  function confirmDestruction({ title, message, confirmLabel, cancelLabel, onConfirm }: ConfirmationRequest): void {
    const buttons = [
      { label: cancelLabel ?? t('common.cancel'), choice: false, style: 'cancel' },
      { label: confirmLabel, choice: true, style: 'destructive' },
    ] as const;
    void dialogs.showDialog({ title, message, buttons }).then((isConfirmed) => {
      if (isConfirmed) onConfirm();
    });
  }

  return { showError, confirmDestruction };
}
