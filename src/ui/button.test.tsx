import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

test('calls onPress when pressed', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press while busy', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} isBusy />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
