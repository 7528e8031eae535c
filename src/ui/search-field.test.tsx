import { render, screen, userEvent } from '@testing-library/react-native';

import { SearchField } from './search-field';

test('has no clear button while empty', () => {
  render(<SearchField label="Search" clearLabel="Clear" value="" onChangeText={jest.fn()} />);

  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

test('empties the text when the clear button is pressed', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" clearLabel="Clear" value="Clover" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
