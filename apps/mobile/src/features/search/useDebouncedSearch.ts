import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns `search`, trimmed, once typing pauses. For searches that the server answers. */
export function useDebouncedSearch(search: string): string {
  const [debouncedSearch, setDebouncedSearch] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return search === '' ? '' : debouncedSearch.trim();
}
