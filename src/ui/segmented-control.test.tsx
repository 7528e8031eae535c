import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './segmented-control';

const options = [
  { value: 'male', label: 'Male' },
  { value: 'female', label: 'Female' },
];

test('checks only the option that has the value', () => {
  render(<SegmentedControl label="Sex" options={options} value="female" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Female');
});

test('calls onChange with the value of the pressed option', async () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Sex" options={options} value="female" onChange={onChange} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Male' }));

  expect(onChange).toHaveBeenCalledWith('male');
});
