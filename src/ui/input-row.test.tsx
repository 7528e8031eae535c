import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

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

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  });

  afterEach(() => jest.restoreAllMocks());

  test('covers the unfocused input, so that a drag scrolls the form', () => {
    render(<InputRow label="Colour" />);

    expect(screen.getByTestId('input-overlay')).toBeOnTheScreen();
  });

  test('uncovers the focused input, so that a tap moves the caret', () => {
    render(<InputRow label="Colour" />);

    fireEvent(screen.getByLabelText('Colour'), 'focus');

    expect(screen.queryByTestId('input-overlay')).toBeNull();
  });
});
