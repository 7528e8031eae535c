import { render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';

import { InputRow } from './input-row';

test('focuses the input when the label is pressed', async () => {
  const inputRef = createRef();
  render(<InputRow label="Colour" ref={inputRef} />);

  await userEvent.press(screen.getByText('Colour', { includeHiddenElements: true }));

  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});

test('forwards onBlur', async () => {
  const onBlur = jest.fn();
  render(<InputRow label="Colour" onBlur={onBlur} />);

  await userEvent.type(screen.getByLabelText('Colour'), 'Blue');

  expect(onBlur).toHaveBeenCalledTimes(1);
});

test('shows errorMessage as an alert', () => {
  render(<InputRow label="Born" errorMessage="Enter a date." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a date.');
});
