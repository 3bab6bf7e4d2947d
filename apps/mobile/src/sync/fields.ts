import { isEqual } from 'es-toolkit/predicate';
import type { Fields } from './queuedMutation.ts';

// A field path is a field's name, or "answers.<key>" for one entry of a keyed field. The API takes `lat` and
// `lng` only together, so the path "lat" stands for both.

/** The API merges these objects by key, and null clears a key. */
const KEYED_FIELD_NAMES = ['answers', 'custom'];

export function splitFieldPath(fieldPath: string): [name: string, key?: string] {
  const separatorIndex = fieldPath.indexOf('.');
  return separatorIndex === -1
    ? [fieldPath]
    : [fieldPath.slice(0, separatorIndex), fieldPath.slice(separatorIndex + 1)];
}

export function listFieldPaths(fields: Fields): string[] {
  return Object.entries(fields)
    .filter(([name, value]) => value !== undefined && name !== 'lng')
    .flatMap(([name, value]) =>
      KEYED_FIELD_NAMES.includes(name) ? Object.keys(value as Fields).map((key) => `${name}.${key}`) : name,
    );
}

/** An absent value reads as null. */
export function getFieldValue(fields: Fields, fieldPath: string): unknown {
  const [name, key] = splitFieldPath(fieldPath);
  if (name === 'lat' && typeof fields.lat === 'number') return { lat: fields.lat, lng: fields.lng };
  return (key === undefined ? fields[name] : (fields[name] as Fields | undefined)?.[key]) ?? null;
}

export function hasDifferentValue(first: Fields, second: Fields, fieldPath: string): boolean {
  return !isEqual(getFieldValue(first, fieldPath), getFieldValue(second, fieldPath));
}

export function mergeFields(fields: Fields, changes: Fields): Fields {
  const mergedFields = { ...fields, ...changes };
  for (const name of KEYED_FIELD_NAMES) {
    if (name in changes) mergedFields[name] = { ...(fields[name] as Fields), ...(changes[name] as Fields) };
  }
  return mergedFields;
}

export function pickFields(fields: Fields, fieldPaths: string[]): Fields {
  const singleFields = fieldPaths.map((fieldPath): Fields => {
    const [name, key] = splitFieldPath(fieldPath);
    if (name === 'lat') return { lat: fields.lat, lng: fields.lng };
    const value = getFieldValue(fields, fieldPath);
    return { [name]: key === undefined ? value : { [key]: value } };
  });
  return singleFields.reduce(mergeFields, {});
}

/** Returns what must be sent to give `record` the `values`. A keyed field in `values` must hold all its keys. */
export function getChangedFields(record: Fields, values: Fields): Fields {
  const changedPaths = listFieldPaths(mergeFields(record, values)).filter(
    (fieldPath) => splitFieldPath(fieldPath)[0] in values && hasDifferentValue(record, values, fieldPath),
  );
  return pickFields(values, changedPaths);
}
