import type { AirportContext } from '../../database/context.ts';

export type NameLookup = (userId: string | null) => string | null;

export async function loadMemberNames({ database, airportId }: AirportContext): Promise<NameLookup> {
  const members = await database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .select(['users.id', 'users.name'])
    .where('airportId', '=', airportId)
    .execute();
  const namesById = new Map<string | null, string>(members.map(({ id, name }) => [id, name]));
  return (userId) => namesById.get(userId) ?? null;
}
