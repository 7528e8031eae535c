import { act, render, screen } from '@testing-library/react-native';

import { LoadingState } from './loading-state';

jest.useFakeTimers();

test('shows no spinner before 300 ms', () => {
  render(<LoadingState label="Loading" />);

  act(() => jest.advanceTimersByTime(299));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows the spinner after 300 ms', () => {
  render(<LoadingState label="Loading" />);

  act(() => jest.advanceTimersByTime(300));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
