import { screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { createTree } from '../../operations/trees/create-tree';
import { deleteTree } from '../../operations/trees/delete-tree';

/** "Holland Lops" has 2 animals. "Mini Rex" is empty and active. */
async function renderTwoTrees() {
  const { services, tree } = await createTestCollection({ animalCount: 2 });
  await createTree(services, { name: 'Mini Rex', defaultSpeciesId: tree.defaultSpeciesId });
  return renderApp(services, '/trees');
}

async function typeDeletionName(user, typedName) {
  await user.press(screen.getByRole('button', { name: 'Delete Holland Lops' }));
  await user.paste(await screen.findByLabelText('Tree name'), typedName);
}

describe('the tree list', () => {
  test('marks only the active tree', async () => {
    await renderTwoTrees();

    expect(screen.getByRole('button', { name: 'Mini Rex, 0 animals' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Holland Lops, 2 animals' })).not.toBeSelected();
  });

  test('opens the animals of a pressed tree', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Holland Lops, 2 animals' }));

    expect(await screen.findByRole('button', { name: 'Kit 1' })).toBeOnTheScreen();
  });

  test('shows the premium badge', async () => {
    await renderTwoTrees();

    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });
});

describe('adding a tree', () => {
  test('opens the empty animal list of the new tree', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Add tree' }));
    await user.paste(await screen.findByLabelText('Tree name'), 'Silkies');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('heading', { name: 'Silkies' })).toBeOnTheScreen();
  });

  test('is allowed in the free tier after the last tree was deleted', async () => {
    const { services, tree } = await createTestCollection({ isPremium: false });
    await deleteTree(services, tree.id);
    const { user } = await renderApp(services, '/trees');

    await user.press(screen.getByRole('button', { name: 'Create a tree' }));

    expect(await screen.findByLabelText('Tree name')).toBeOnTheScreen();
  });
});

describe('editing a tree', () => {
  test('shows the new name in the list', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Edit Holland Lops' }));
    await user.paste(await screen.findByLabelText('Tree name'), 'Show Lops');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: 'Show Lops, 2 animals' })).toBeOnTheScreen();
  });

  test('gives a new animal the changed default species', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Edit Mini Rex' }));
    await user.press(await screen.findByRole('button', { name: /^Species/ }));
    await user.press(await screen.findByRole('radio', { name: 'Alpaca' }));
    await user.press(await screen.findByRole('button', { name: 'Save' }));
    await user.press(await screen.findByRole('button', { name: 'Mini Rex, 0 animals' }));
    await user.press((await screen.findAllByRole('button', { name: 'Add animal' }))[0]);

    expect(await screen.findByRole('button', { name: /^Species/ })).toHaveTextContent(/Alpaca/);
  });

  test('rejects an empty name', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Edit Holland Lops' }));
    await user.clear(await screen.findByLabelText('Tree name'));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Please fill this in.');
  });
});

describe('deleting a tree', () => {
  test('states how many animals will be deleted', async () => {
    const { user } = await renderTwoTrees();

    await user.press(screen.getByRole('button', { name: 'Delete Holland Lops' }));

    expect(await screen.findByText(/Its 2 animals will be deleted too/)).toBeOnTheScreen();
  });

  test('is disabled while the typed name differs', async () => {
    const { user } = await renderTwoTrees();

    await typeDeletionName(user, 'Mini Rex');

    expect(screen.getByRole('button', { name: 'Delete tree' })).toBeDisabled();
  });

  test('keeps the other trees', async () => {
    const { user } = await renderTwoTrees();

    await typeDeletionName(user, 'Holland Lops');
    await user.press(screen.getByRole('button', { name: 'Delete tree' }));

    expect(await screen.findByText('1 tree · 0 animals')).toBeOnTheScreen();
  });

  test('leaves the empty state after the last tree', async () => {
    const { services } = await createTestCollection();
    const { user } = await renderApp(services, '/trees');

    await typeDeletionName(user, 'Holland Lops');
    await user.press(screen.getByRole('button', { name: 'Delete tree' }));

    expect(await screen.findByRole('heading', { name: 'No trees yet' })).toBeOnTheScreen();
  });
});

test.each(['/tree-edit', '/tree-delete'])('%s redirects to the list for an unknown treeId', async (pathname) => {
  const { services } = await createTestCollection();

  await renderApp(services, `${pathname}?treeId=unknown`);

  expect(screen).toHavePathname('/trees');
});
