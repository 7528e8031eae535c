import { screen } from '@testing-library/react-native';

/** Each action first waits for its control to appear. */
export function createActions(user) {
  return {
    pressButton: async (name) => user.press(await screen.findByRole('button', { name })),
    selectOption: async (name) => user.press(await screen.findByRole('radio', { name })),
    typeText: async (label, text) => user.paste(await screen.findByLabelText(label), text),
  };
}
