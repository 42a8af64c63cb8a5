import { useState } from 'react';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 150;

export interface SearchQuery {
  inputText: string;
  /** The trimmed `inputText`, `SEARCH_DELAY_MS` after its last change. Clearing the input applies at once. */
  query: string;
  setInputText(text: string): void;
}

export function useSearchQuery(): SearchQuery {
  const [inputText, setInputText] = useState('');
  const debouncedText = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);
  return { inputText, query: inputText === '' ? '' : debouncedText, setInputText };
}
