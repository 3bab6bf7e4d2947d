import { randomUUID } from 'node:crypto';
import { formatCount } from '@airfield/domain/text/format';

interface NamedRecord {
  id: string;
  name: string;
}

/** The records that rows refer to by name, such as bins and properties. */
export interface NameRegistry {
  /** Matches `name` in any letter case, and adds an unknown one to `newRecords`. */
  resolveId: (name: string) => string;
  newRecords: NamedRecord[];
}

/** Where two of `records` share a name, the later one is used. */
export function createNameRegistry(records: NamedRecord[]): NameRegistry {
  const idsByName = new Map(records.map(({ id, name }) => [name.toLowerCase(), id]));
  const newRecords: NamedRecord[] = [];

  function addRecord(name: string): string {
    const id = randomUUID();
    idsByName.set(name.toLowerCase(), id);
    newRecords.push({ id, name });
    return id;
  }

  return { newRecords, resolveId: (name) => idsByName.get(name.toLowerCase()) ?? addRecord(name) };
}

/** Returns a note such as "Also adds 3 bins.", or none. */
export function describeNewRecords(
  { newRecords }: NameRegistry,
  singular: string,
  plural?: string,
): string[] {
  return newRecords.length > 0 ? [`Also adds ${formatCount(newRecords.length, singular, plural)}.`] : [];
}
