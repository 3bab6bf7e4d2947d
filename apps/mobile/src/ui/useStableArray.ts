import { useShallow } from 'zustand/react/shallow';

/** Returns the previous render's array for as long as `items` has the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  return useShallow((currentItems: Item[]) => currentItems)(items);
}
