import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useRoutePayloads } from './use-route-payloads';
import { useServices } from './use-services';

/** `fitted` takes the height of its content, up to that of the window. Text inputs and virtualized lists need `tall`. */
type SheetSize = 'fitted' | 'tall';

interface SheetControls {
  /** Shows `content` in a native form sheet. It keeps the props that it has now, so it owns any state that changes. */
  readonly openSheet: (content: ReactElement, size: SheetSize) => void;
  readonly closeSheet: () => void;
}

export function useSheet(): SheetControls {
  const router = useRouter();
  const { cryptography } = useServices();
  const { sheetContents } = useRoutePayloads();

  function openSheet(content: ReactElement, size: SheetSize): void {
    const contentKey = cryptography.generateUuid();
    sheetContents.set(contentKey, content);
    Keyboard.dismiss();
    router.push({ pathname: `/sheet/${size}`, params: { contentKey } });
  }

  return { openSheet, closeSheet: () => router.back() };
}
