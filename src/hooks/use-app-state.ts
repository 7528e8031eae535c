import { createContext } from 'react';

import type { Settings } from '../domain/settings/settings';
import type { TreeSummary } from '../domain/trees/tree';
import type { AppState } from '../operations/startup/get-app-state';
import { useRequiredContext } from './use-required-context';

export const AppStateContext = createContext<AppState | null>(null);

/** Returns the result of the `getAppState` query, which has loaded before any route renders. */
export function useAppState(): AppState {
  return useRequiredContext(AppStateContext, 'AppStateContext');
}

export function useSettings(): Settings {
  return useAppState().settings;
}

/** Returns null only if no tree exists. */
export function useActiveTree(): TreeSummary | null {
  const { settings, trees } = useAppState();
  return trees.find((tree) => tree.id === settings.activeTreeId) ?? null;
}
