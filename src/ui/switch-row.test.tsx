import { render, screen, userEvent } from '@testing-library/react-native';

import { SwitchRow } from './switch-row';

test('is a single switch for a screen reader', () => {
  render(<SwitchRow title="Deceased" value onValueChange={jest.fn()} />);

  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('toggles when the title is pressed', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Deceased" value={false} onValueChange={onValueChange} />);

  await userEvent.press(screen.getByText('Deceased'));

  expect(onValueChange).toHaveBeenCalledWith(true);
});
