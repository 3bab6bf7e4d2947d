import { DomainError } from '@airfield/domain/errors/DomainError';
import type { AirportSpecies, NewSpecies } from '@airfield/domain/species/schemas';
import type { WriteContext } from '../../database/context.ts';
import { translateViolation } from '../../database/translateViolation.ts';
import { getAirportSpecies, loadSpeciesLookup } from './queries.ts';

export async function addSpecies(context: WriteContext, input: NewSpecies): Promise<AirportSpecies> {
  const findSpecies = await loadSpeciesLookup(context);
  const duplicate = findSpecies(input.name) ?? findSpecies(input.code ?? '');
  if (duplicate)
    throw new DomainError('species_exists', `species ${duplicate.name} already has this name or code`);

  const { id } = await context.database
    .insertInto('species')
    .values({ ...input, airportId: context.airportId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(translateViolation('species_name_key', 'species_exists'));
  return getAirportSpecies(context, id);
}
