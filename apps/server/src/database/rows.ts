import { DomainError } from '@airfield/domain/errors/DomainError';

/** Returns `row`, or throws `not_found`. */
export function requireRow<Row>(row: Row | undefined, entity: string, id: string): Row {
  if (row === undefined) throw new DomainError('not_found', `${entity} ${id} does not exist`);
  return row;
}

/** Returns a lookup of the child rows that belong to a parent id. */
export function groupRows<Row>(
  rows: Row[],
  getParentId: (row: Row) => string | null,
): (parentId: string) => Row[] {
  const rowsByParentId = Map.groupBy(rows, getParentId);
  return (parentId) => rowsByParentId.get(parentId) ?? [];
}
