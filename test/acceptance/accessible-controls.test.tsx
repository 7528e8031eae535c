import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { loadSampleCollection } from '../../dev/sample/load-sample-collection';
import { createTestCollection } from '../builders';
import { renderPedigree } from '../pedigree-chart';
import { renderApp } from '../render-app';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'searchbox', 'textbox'];

/** Each route, with a text that appears once its data has loaded. */
const ROUTES = [
  ['/', 'Acorn'],
  ['/animal/sample-clover', /COI 12.5%/],
  ['/animal-edit?animalId=sample-clover', 'Barley'],
  ['/sale-edit?animalId=sample-fennel', 'Currency'],
  ['/inbreeding/sample-clover', /mating of half siblings/],
  ['/mates/sample-clover', /Least related/],
  ['/descendants/sample-barley', 'Clover'],
  ['/export?animalId=sample-clover', 'Paper size'],
  ['/report', 'Private details'],
  ['/breeding', 'This week'],
  ['/plan/sample-plan-pregnant', 'Journal'],
  ['/plan-edit?planId=sample-plan-planned', 'Dates'],
  ['/litter/sample-litter-clover', 'Recorded'],
  ['/litter-edit?planId=sample-plan-pregnant', 'Parents'],
  ['/trees', 'Active'],
  ['/settings', 'Language'],
  ['/custom-fields', 'Ear number'],
  ['/species', 'Your species'],
  ['/tags', /\d animals/],
  ['/backups', 'No backup yet'],
  ['/import', 'Bring your records'],
  ['/spreadsheet-export', 'File type'],
  ['/paywall', /Premium/],
];

function isControl({ type, props }) {
  if (type === 'TextInput') return true;
  // `Pressable` passes `onClick` to its host view. One with `accessible={false}` only focuses the input inside it.
  return typeof type === 'string' && props.onClick !== undefined && props.accessible !== false;
}

function describeControl(control) {
  const { type, props } = control;
  const texts = within(control).queryAllByText(/\S/);
  return {
    role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
    name: props['aria-label'] ?? props.accessibilityLabel ?? texts.map((text) => text.children.join('')).join(' '),
  };
}

function expectIdentifiableControls() {
  const controls = screen.root
    .findAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(describeControl);

  expect(controls.length).toBeGreaterThan(1);
  expect(controls.filter(({ role, name }) => !CONTROL_ROLES.includes(role) || name === '')).toEqual([]);
}

let services;

beforeEach(async () => {
  ({ services } = await createTestCollection());
  await loadSampleCollection(services);
});

test.each(ROUTES)('a screen reader can identify every control of %s', async (route, loadedText) => {
  await renderApp(services, route);
  await screen.findAllByText(loadedText);
  expectIdentifiableControls();
});

test('a screen reader can identify every control of the pedigree chart', async () => {
  await renderPedigree(services, 'sample-clover');
  expectIdentifiableControls();
});
