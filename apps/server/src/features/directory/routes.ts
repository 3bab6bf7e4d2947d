import {
  contactPatchSchema,
  contactSchema,
  leasePatchSchema,
  leaseQuerySchema,
  leaseSchema,
  newContactSchema,
  newLeaseSchema,
  newPropertySchema,
  propertyPatchSchema,
  propertyQuerySchema,
  propertySchema,
} from '@airfield/domain/directory/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import type { Server } from '../../http/fastifyTypes.ts';
import {
  describeCreate,
  describeDelete,
  describeList,
  describeRead,
  describeUpdate,
} from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { createContact, deleteContact, editContact, getContact, listContacts } from './contacts.ts';
import { getLease, listLeases } from './leaseQueries.ts';
import { createLease, deleteLease, editLease } from './leaseWorkflows.ts';
import { createProperty, deleteProperty, editProperty, getProperty, listProperties } from './properties.ts';

function registerContactRoutes(server: Server): void {
  server.get(
    '/contacts',
    describeList('directory:write', pageQuerySchema, contactSchema),
    ({ memberContext, query }) => listContacts(memberContext, query),
  );

  server.get('/contacts/:id', describeRead('directory:write', contactSchema), ({ memberContext, params }) =>
    getContact(memberContext, params.id),
  );

  server.post(
    '/contacts',
    describeCreate('directory:write', newContactSchema, contactSchema),
    ({ body }, reply) => runWrite(reply, (context) => createContact(context, body)),
  );

  server.patch(
    '/contacts/:id',
    describeUpdate('directory:write', contactPatchSchema, contactSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editContact(context, params.id, body)),
  );

  server.delete('/contacts/:id', describeDelete('directory:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteContact(context, params.id)),
  );
}

function registerPropertyRoutes(server: Server): void {
  server.get(
    '/properties',
    describeList('directory:write', propertyQuerySchema, propertySchema),
    ({ memberContext, query }) => listProperties(memberContext, query),
  );

  server.get(
    '/properties/:id',
    describeRead('directory:write', propertySchema),
    ({ memberContext, params }) => getProperty(memberContext, params.id),
  );

  server.post(
    '/properties',
    describeCreate('directory:write', newPropertySchema, propertySchema),
    ({ body }, reply) => runWrite(reply, (context) => createProperty(context, body)),
  );

  server.patch(
    '/properties/:id',
    describeUpdate('directory:write', propertyPatchSchema, propertySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editProperty(context, params.id, body)),
  );

  server.delete('/properties/:id', describeDelete('directory:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteProperty(context, params.id)),
  );
}

function registerLeaseRoutes(server: Server): void {
  server.get(
    '/leases',
    describeList('directory:write', leaseQuerySchema, leaseSchema),
    ({ memberContext, query }) => listLeases(memberContext, query),
  );

  server.get('/leases/:id', describeRead('directory:write', leaseSchema), ({ memberContext, params }) =>
    getLease(memberContext, params.id),
  );

  server.post('/leases', describeCreate('directory:write', newLeaseSchema, leaseSchema), ({ body }, reply) =>
    runWrite(reply, (context) => createLease(context, body)),
  );

  server.patch(
    '/leases/:id',
    describeUpdate('directory:write', leasePatchSchema, leaseSchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editLease(context, params.id, body)),
  );

  server.delete('/leases/:id', describeDelete('directory:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteLease(context, params.id)),
  );
}

export function registerDirectoryRoutes(server: Server): void {
  registerContactRoutes(server);
  registerPropertyRoutes(server);
  registerLeaseRoutes(server);
}
