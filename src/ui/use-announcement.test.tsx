import { render, screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';

import { recordAnnouncements } from '../../test/announcements';
import { EmptyState } from './empty-state';
import { FieldError } from './field-error';
import { Notice } from './notice';

test('announces a field error when it appears', () => {
  const announcements = recordAnnouncements();
  render(<FieldError />);
  screen.rerender(<FieldError message="Choose the dam." />);
  expect(announcements).toEqual(['Choose the dam.']);
});

test('does not repeat an announcement on a later render', () => {
  const announcements = recordAnnouncements();
  render(<FieldError message="Choose the dam." />);
  screen.rerender(<FieldError message="Choose the dam." />);
  expect(announcements).toEqual(['Choose the dam.']);
});

test.each([
  ['a danger notice', () => <Notice tone="danger" title="Title" message="Message" />],
  ['a notice with isAnnounced', () => <Notice isAnnounced title="Title" message="Message" />],
  ['an error state', () => <EmptyState icon={Info} tone="warning" title="Title" message="Message" />],
])('announces %s', (_, Component) => {
  const announcements = recordAnnouncements();
  render(<Component />);
  expect(announcements).toEqual(['Title\nMessage']);
});

test.each([
  ['an explanatory notice', () => <Notice message="Message" />],
  ['an empty list', () => <EmptyState icon={Info} title="Title" />],
])('does not announce %s', (_, Component) => {
  const announcements = recordAnnouncements();
  render(<Component />);
  expect(announcements).toEqual([]);
});
