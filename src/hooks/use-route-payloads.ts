import { createContext, type ReactElement, useEffect, useState } from 'react';

import type { StagedPhoto } from '../domain/photos/photo';
import { useRequiredContext } from './use-required-context';

/** Values that a route needs but that are not serializable. The route receives the key as a parameter. */
export interface RoutePayloads {
  readonly sheetContents: Map<string, ReactElement>;
  readonly paywallCallbacks: Map<string, () => void>;
  readonly recoveredPhotos: Map<string, readonly StagedPhoto[]>;
}

export const RoutePayloadsContext = createContext<RoutePayloads | null>(null);

export function createRoutePayloads(): RoutePayloads {
  return { sheetContents: new Map(), paywallCallbacks: new Map(), recoveredPhotos: new Map() };
}

export function useRoutePayloads(): RoutePayloads {
  return useRequiredContext(RoutePayloadsContext, 'RoutePayloadsContext');
}

/** Returns the entry of `payloads` for `key`, and deletes it when the calling route unmounts. */
export function useRoutePayload<Payload>(payloads: Map<string, Payload>, key = ''): Payload | undefined {
  const [payload] = useState(() => payloads.get(key));
  useEffect(
    () => () => {
      payloads.delete(key);
    },
    [payloads, key],
  );
  return payload;
}
