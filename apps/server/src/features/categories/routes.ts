import { categorySchema } from '@airfield/domain/categories/schemas';
import { pageQuerySchema } from '@airfield/domain/records/pagination';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeList, describeRead } from '../../http/routeOptions.ts';
import { getCategory, listCategories } from './queries.ts';

export function registerCategoryRoutes(server: Server): void {
  server.get(
    '/categories',
    describeList('airport:read', pageQuerySchema, categorySchema),
    ({ memberContext, query }) => listCategories(memberContext, query),
  );

  server.get('/categories/:id', describeRead('airport:read', categorySchema), ({ memberContext, params }) =>
    getCategory(memberContext, params.id),
  );
}
