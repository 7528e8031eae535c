import { useNavigation, useRoute } from 'expo-router';

/** Returns a function that tells a delayed callback whether its screen is still in the navigator, focused or not. */
export function useRouteCheck(): () => boolean {
  const navigation = useNavigation();
  const route = useRoute();
  return () => navigation.getState()?.routes.some(({ key }) => key === route.key) ?? false;
}
