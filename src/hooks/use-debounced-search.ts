import { useCallback, useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 100;

interface DebouncedSearch {
  /** The value of the search field. */
  readonly typedText: string;
  /** The value of `typedText` at the latest pause in typing. */
  readonly searchText: string;
  readonly setTypedText: (text: string) => void;
  /** Clears both texts without the delay. */
  readonly clearSearch: () => void;
}

/** Not `useDeferredValue`: FlashList mutates its layout while rendering, so its renders must not be interrupted. */
export function useDebouncedSearch(): DebouncedSearch {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchText(typedText), SEARCH_DELAY_MS);
    return (): void => clearTimeout(timeoutId);
  }, [typedText]);

  const clearSearch = useCallback(() => {
    setTypedText('');
    setSearchText('');
  }, []);

  return { typedText, searchText, setTypedText, clearSearch };
}
