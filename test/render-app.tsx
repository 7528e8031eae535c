import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../src/hooks/use-services';

/**
 * Renders the whole app with its real routes at `initialUrl`, and waits until start-up has finished.
 * `pressDialogButton` waits for a system alert, presses its button, and returns the alert's request.
 */
export async function renderApp(services, initialUrl = '/') {
  function ServicesProvider({ children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  async function pressDialogButton(label) {
    await waitFor(() => expect(services.dialogs.openRequest).not.toBeNull());
    const request = services.dialogs.openRequest;
    await act(async () => services.dialogs.pressButton(label));
    return request;
  }

  renderRouter('./src/app', { initialUrl, wrapper: ServicesProvider });
  await screen.findAllByRole('button');
  return { user: userEvent.setup(), pressDialogButton };
}
