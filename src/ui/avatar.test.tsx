import { fireEvent, render, screen } from '@testing-library/react-native';

import { Avatar } from './avatar';
import { speciesIcons } from './species-icons';

function renderFailedAvatar() {
  render(<Avatar imageUri="file:///missing.jpg" icon={speciesIcons.horse} />);
  fireEvent(screen.getByTestId('avatar-image'), 'error', { nativeEvent: { error: 'File not found' } });
}

test('removes an image that fails to load', () => {
  renderFailedAvatar();

  expect(screen.queryByTestId('avatar-image')).toBeNull();
});

test('shows the next image when a failed avatar is recycled', () => {
  renderFailedAvatar();

  screen.rerender(<Avatar imageUri="file:///clover.jpg" icon={speciesIcons.horse} />);

  expect(screen.getByTestId('avatar-image')).toHaveProp('source', [{ uri: 'file:///clover.jpg' }]);
});
