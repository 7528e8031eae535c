import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceAppEnvironment } from './device-app-environment';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const BRAZIL = { languageTag: 'pt-BR', regionCode: 'BR', currencyCode: 'BRL', decimalSeparator: ',' };
const environment = createDeviceAppEnvironment();

test('takes the formats from the first locale', () => {
  getLocales.mockReturnValue([BRAZIL, { languageTag: 'en-US' }]);

  expect(environment.getDeviceLocale()).toMatchObject(BRAZIL);
});

test('lists the known language codes in order of preference', () => {
  getLocales.mockReturnValue([{ languageCode: 'pl' }, { languageCode: null }, { languageCode: 'de' }]);

  expect(environment.getDeviceLocale().preferredLanguageCodes).toEqual(['pl', 'de']);
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('a change to the %s state calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  environment.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
