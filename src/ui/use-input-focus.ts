import { useImperativeHandle, useRef, useState } from 'react';
import type { BlurEvent, FocusEvent, TextInput } from 'react-native';

import type { InputProps } from './base-input';

type FocusProps = Pick<InputProps, 'ref' | 'onFocus' | 'onBlur'>;

interface InputFocus {
  isFocused: boolean;
  focusInput: () => void;
  /** Spread onto the input, after the caller's props. */
  focusProps: FocusProps;
}

/** Lets a field track and request the focus of its input, while forwarding the caller's `ref` and handlers. */
export function useInputFocus({ ref, onFocus, onBlur }: FocusProps): InputFocus {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  return { isFocused, focusInput, focusProps: { ref: inputRef, onFocus: handleFocus, onBlur: handleBlur } };
}
