import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoutePayload, useRoutePayloads } from '../../hooks/use-route-payloads';

/** Renders the content that was passed to `openSheet`. A deep link to this route has none. */
export function SheetScreen(): ReactElement {
  const { contentKey } = useLocalSearchParams<{ contentKey?: string }>();
  return useRoutePayload(useRoutePayloads().sheetContents, contentKey) ?? <Redirect href="/" />;
}
