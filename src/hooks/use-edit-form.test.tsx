import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBreedingCollection } from '../../test/breeding-builders';
import { renderApp } from '../../test/render-app';

async function changeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** An element has a new props object after each render. */
function listTextProps() {
  return screen.getAllByText(/./, { includeHiddenElements: true }).map(({ props }) => props);
}

// The first keystroke renders the form once, because it activates the discard guard.
test.each([
  ['/animal-edit', 'Name', ['Name']],
  ['/animal-edit', 'Colour', ['Colour']],
  ['/litter-edit', 'Notes', ['Notes']],
  ['/plan-mating', 'Mating date', ['Mating date', 'Today', 'Yesterday', 'Due date', '–']],
  ['/journal-note', 'Note', ['Note']],
])('on %s, a second keystroke in %s renders only %j', async (pathname, label, expectedTexts) => {
  const { services, addPlan } = await createBreedingCollection();
  const plan = await addPlan();
  await renderApp(services, `${pathname}?planId=${plan.id}`);
  await changeText(label, '1');
  const previousProps = listTextProps();

  await changeText(label, '12');

  const renderedProps = listTextProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map(({ children }) => children)).toEqual(expectedTexts);
});
