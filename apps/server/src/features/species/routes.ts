import { readFile } from 'node:fs/promises';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import {
  airportSpeciesSchema,
  identificationInputSchema,
  newSpeciesSchema,
  speciesCatalogSchema,
  speciesUsageListSchema,
  suggestionSchema,
} from '@airfield/domain/species/schemas';
import { z } from 'zod';
import { requireRow } from '../../database/rows.ts';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  airportParamsSchema,
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { addSpecies } from './addSpecies.ts';
import { SPECIES_CATALOG } from './catalog.ts';
import { identifySpecies } from './identifySpecies.ts';
import { getAirportSpecies, listAirportSpecies, listSpeciesUsage } from './queries.ts';

const SPECIES_PATH = '/airports/:airportId/species';

function registerCatalogRoutes(server: Server): void {
  const config = { permission: 'safety:report' } as const;
  const params = airportParamsSchema;
  const photosByCode = new Map(server.services.referencePhotos.map((photo) => [photo.speciesCode, photo]));
  const items = SPECIES_CATALOG.map((species) => ({
    ...species,
    photoCredit: photosByCode.get(species.code)?.credit ?? null,
  }));

  server.get(
    `${SPECIES_PATH}/catalog`,
    { config, schema: { params, response: { 200: speciesCatalogSchema } } },
    () => ({ items }),
  );

  server.get(
    `${SPECIES_PATH}/catalog/:code/photo`,
    { config, schema: { params: params.extend({ code: z.string() }) } },
    async ({ params: { code } }, reply) => {
      const bytes = await readFile(requireRow(photosByCode.get(code), 'reference photo', code).filePath);
      return reply.type('image/jpeg').send(bytes);
    },
  );

  server.get(
    `${SPECIES_PATH}/usage`,
    { config, schema: { params, response: { 200: speciesUsageListSchema } } },
    async ({ memberContext }) => ({ items: await listSpeciesUsage(memberContext) }),
  );
}

function registerAirportSpeciesRoutes(server: Server): void {
  server.get(
    SPECIES_PATH,
    describeList('safety:report', pageQuerySchema, airportSpeciesSchema),
    ({ memberContext, query }) => listAirportSpecies(memberContext, query),
  );

  server.get(
    `${SPECIES_PATH}/:id`,
    describeRead('safety:report', airportSpeciesSchema),
    ({ memberContext, params }) => getAirportSpecies(memberContext, params.id),
  );

  server.post(
    SPECIES_PATH,
    describeCreate('safety:write', newSpeciesSchema, airportSpeciesSchema),
    ({ body }, reply) => runWrite(reply, (context) => addSpecies(context, body)),
  );

  server.delete(`${SPECIES_PATH}/:id`, describeDelete('safety:write'), ({ params }, reply) =>
    runWrite(reply, async (context) =>
      deleteRecord(context, 'species', await getAirportSpecies(context, params.id)),
    ),
  );
}

export function registerSpeciesRoutes(server: Server): void {
  registerCatalogRoutes(server);
  registerAirportSpeciesRoutes(server);

  server.post(
    '/species/identify',
    {
      config: { permission: 'authenticated' },
      schema: { body: identificationInputSchema, response: { 200: z.array(suggestionSchema) } },
    },
    ({ claims, body }) => identifySpecies(server.services, claims, body.mediaId),
  );
}
