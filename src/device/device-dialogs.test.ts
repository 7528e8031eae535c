import { Alert } from 'react-native';

import { createDeviceDialogs } from './device-dialogs';

const CANCEL = { label: 'Cancel', choice: 'cancel', style: 'cancel' };
const DELETE = { label: 'Delete', choice: 'delete', style: 'destructive' };
const SAVE = { label: 'Save', choice: 'save' };

function showDialog(buttons) {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const choice = createDeviceDialogs().showDialog({ title: 'Hazel', buttons });
  const [, , alertButtons, options] = alertSpy.mock.lastCall;
  return { choice, alertButtons, options };
}

test('resolves with the choice of the pressed button', async () => {
  const { choice, alertButtons } = showDialog([CANCEL, DELETE]);

  alertButtons[1].onPress();

  expect(await choice).toBe('delete');
});

test("lets Android's back button dismiss the alert", () => {
  expect(showDialog([CANCEL, DELETE]).options.cancelable).toBe(true);
});

test('resolves with null when the alert is dismissed', async () => {
  const { choice, options } = showDialog([CANCEL, DELETE]);

  options.onDismiss();

  expect(await choice).toBeNull();
});

test("keeps the cancel button out of Android's positive position", () => {
  const { alertButtons } = showDialog([DELETE, SAVE, CANCEL]);

  expect(alertButtons.map(({ text }) => text)).toEqual(['Cancel', 'Delete', 'Save']);
});

test('makes the main action the preferred button', () => {
  expect(showDialog([CANCEL, SAVE]).alertButtons[1].isPreferred).toBe(true);
});

test('does not make a destructive action the preferred button', () => {
  expect(showDialog([CANCEL, DELETE]).alertButtons[1].isPreferred).toBe(false);
});
