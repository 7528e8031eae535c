import './system-controls.css';

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  attributes: Readonly<Record<string, string>>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** Shows `dialog` above the app. Resolves with the `value` of the button that closed it, or '' after Escape. */
export function showModalDialog(dialog: HTMLDialogElement): Promise<string> {
  // A sheet of the app that is open underneath would treat these events as a press outside itself.
  for (const eventType of ['pointerdown', 'click', 'focusin']) {
    dialog.addEventListener(eventType, (event) => event.stopPropagation());
  }
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
