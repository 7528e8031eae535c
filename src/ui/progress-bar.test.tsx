import { render, screen } from '@testing-library/react-native';

import { ProgressBar } from './progress-bar';

test.each([
  [-0.5, 0],
  [0.806, 81],
  [1.2, 100],
])('reports progress %d as %d percent', (progress, expectedPercent) => {
  render(<ProgressBar label="Gestation" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Gestation' })).toHaveAccessibilityValue({ now: expectedPercent });
});
