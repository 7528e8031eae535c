import type { DialogRequest, Dialogs } from '../../src/services/dialogs';

interface OpenDialog {
  readonly request: DialogRequest<unknown>;
  /** Resolves `showDialog` with the choice of the button that has `label`, or with null. */
  readonly resolveChoice: (label: string | null) => void;
}

/** Keeps each dialog open until a test presses one of its buttons. The latest dialog is on top. */
export class FakeDialogs implements Dialogs {
  private readonly openDialogs: OpenDialog[] = [];

  get openRequest(): DialogRequest<unknown> | null {
    return this.openDialogs.at(-1)?.request ?? null;
  }

  showDialog = <Choice>(request: DialogRequest<Choice>): Promise<Choice | null> =>
    new Promise((resolve) => {
      this.openDialogs.push({
        request,
        resolveChoice: (label) => resolve(request.buttons.find((button) => button.label === label)?.choice ?? null),
      });
    });

  pressButton(label: string): void {
    const { request, resolveChoice } = this.popDialog();
    const labels = request.buttons.map((button) => button.label);
    if (!labels.includes(label)) {
      throw new Error(`Dialog "${request.title}" has no button "${label}". Its buttons: ${labels.join(', ')}`);
    }
    resolveChoice(label);
  }

  dismissDialog(): void {
    this.popDialog().resolveChoice(null);
  }

  private popDialog(): OpenDialog {
    const dialog = this.openDialogs.pop();
    if (!dialog) throw new Error('No dialog is open');
    return dialog;
  }
}
