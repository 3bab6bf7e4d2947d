import { categoryPatchSchema, categorySchema, newCategorySchema } from '@airfield/domain/categories/schemas';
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
import { deleteCategory } from './deleteCategory.ts';
import { getCategory, listCategories } from './queries.ts';
import { createCategory, editCategory } from './saveCategory.ts';

export function registerCategoryRoutes(server: Server): void {
  server.get(
    '/categories',
    describeList('airport:read', pageQuerySchema, categorySchema),
    ({ memberContext, query }) => listCategories(memberContext, query),
  );

  server.get('/categories/:id', describeRead('airport:read', categorySchema), ({ memberContext, params }) =>
    getCategory(memberContext, params.id),
  );

  server.post(
    '/categories',
    describeCreate('settings:write', newCategorySchema, categorySchema),
    ({ body }, reply) => runWrite(reply, (context) => createCategory(context, body)),
  );

  server.patch(
    '/categories/:id',
    describeUpdate('settings:write', categoryPatchSchema, categorySchema),
    ({ params, body }, reply) => runWrite(reply, (context) => editCategory(context, params.id, body)),
  );

  server.delete('/categories/:id', describeDelete('settings:write'), ({ params }, reply) =>
    runWrite(reply, (context) => deleteCategory(context, params.id)),
  );
}
