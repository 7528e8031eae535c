import { renderHook } from '@testing-library/react-native';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './button';
import { Screen } from './screen';
import { useScrollInset } from './use-scroll-inset';

function getScrollInset({ footer, tabBarHeight }) {
  function ScreenWrapper({ children }) {
    return (
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Screen footer={footer}>
          <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>{children}</SafeAreaInsetsContext>
        </Screen>
      </BottomTabBarHeightContext>
    );
  }
  return renderHook(useScrollInset, { wrapper: ScreenWrapper }).result.current;
}

test('returns the bottom safe area inset in a stack screen', () => {
  expect(getScrollInset({})).toBe(34);
});

test('returns 0 above a footer', () => {
  expect(getScrollInset({ footer: <Button label="Save" onPress={jest.fn()} /> })).toBe(0);
});

test('returns 0 above a tab bar', () => {
  expect(getScrollInset({ tabBarHeight: 90 })).toBe(0);
});
