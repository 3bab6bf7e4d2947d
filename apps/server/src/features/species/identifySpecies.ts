import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertPermission } from '@airfield/domain/members/permissions';
import type { Suggestion } from '@airfield/domain/species/schemas';
import { requireRow } from '../../database/rows.ts';
import type { Services } from '../../services.ts';
import type { AccessTokenClaims } from '../accounts/accessTokens.ts';
import { loadMemberContext } from '../accounts/authorization.ts';
import { getReadableMedia } from '../media/queries.ts';
import { getFlags } from '../system/flags.ts';

/** The route names no airport, so the file is looked up among the user's airports. */
async function getMediaAirportId({ database }: Services, userId: string, mediaId: string): Promise<string> {
  const row = await database
    .selectFrom('members')
    .innerJoin('media', 'media.airportId', 'members.airportId')
    .select('media.airportId')
    .where('members.id', '=', userId)
    .where('members.isActive', '=', true)
    .where('media.id', '=', mediaId)
    .executeTakeFirst();
  return requireRow(row, 'media', mediaId).airportId;
}

export async function identifySpecies(
  services: Services,
  claims: AccessTokenClaims,
  mediaId: string,
): Promise<Suggestion[]> {
  const airportId = await getMediaAirportId(services, claims.userId, mediaId);
  const context = await loadMemberContext(services, claims, airportId);
  assertPermission(context.membership, 'safety:report');
  const { kind, key, mime } = await getReadableMedia(context, mediaId);
  if (kind !== 'photo')
    throw new DomainError('not_a_photo', `media ${mediaId} has type ${mime}; expected a photo`);

  const { speciesClassifier, mediaStore } = services;
  if (!speciesClassifier || !getFlags(services).species_id) {
    throw new DomainError(
      'identification_unavailable',
      'flag species_id is off: it is in DISABLED_FLAGS, or SPECIES_DATA_DIRECTORY has no models',
    );
  }
  return speciesClassifier.classifyImage(mediaStore.getPaths(key).thumbnailPath);
}
