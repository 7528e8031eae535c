import type { DialogButton, DialogRequest, Dialogs } from '../../../src/services/dialogs';
import { createElement, showModalDialog } from './modal-dialog';

/** iOS stacks two buttons when a label does not fit in half of the alert's width. */
const MAX_SIDE_BY_SIDE_LABEL_LENGTH = 13;

function getButtonLayout(buttons: readonly DialogButton<unknown>[]): 'row' | 'column' {
  const hasShortLabels = buttons.every(({ label }) => label.length <= MAX_SIDE_BY_SIDE_LABEL_LENGTH);
  return buttons.length === 2 && hasShortLabels ? 'row' : 'column';
}

async function showDialog<Choice>({ title, message = '', buttons }: DialogRequest<Choice>): Promise<Choice | null> {
  const buttonElements = buttons.map(({ label, style = 'default' }) =>
    createElement('button', { class: style, value: label }, label),
  );
  const pressedLabel = await showModalDialog(
    createElement(
      'dialog',
      { class: 'system-dialog alert', role: 'alertdialog', 'aria-label': title, 'aria-description': message },
      createElement('header', {}, createElement('h2', {}, title), createElement('p', {}, message)),
      createElement('form', { method: 'dialog', class: getButtonLayout(buttons) }, ...buttonElements),
    ),
  );
  return buttons.find(({ label }) => label === pressedLabel)?.choice ?? null;
}

export function createBrowserDialogs(): Dialogs {
  return { showDialog };
}
