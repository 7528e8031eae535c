export interface DialogButton<Choice> {
  readonly label: string;
  readonly choice: Choice;
  readonly style?: 'cancel' | 'destructive';
}

export interface DialogRequest<Choice> {
  readonly title: string;
  readonly message?: string;
  /** One to three buttons. The main action comes last. */
  readonly buttons: readonly DialogButton<Choice>[];
}

export interface Dialogs {
  /** Shows a system alert. Resolves with the pressed button's `choice`, or null if the alert is dismissed. */
  readonly showDialog: <Choice>(request: DialogRequest<Choice>) => Promise<Choice | null>;
}
