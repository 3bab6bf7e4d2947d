import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { DemoContext } from './demoContext.ts';
import { DEMO_DISCREPANCIES } from './discrepancies.ts';

export type DemoDiscrepancyKey = keyof typeof DEMO_DISCREPANCIES;

export async function findDemoDiscrepancy(
  { main }: DemoContext,
  key: DemoDiscrepancyKey,
): Promise<Discrepancy> {
  const discrepancies = await main.supervisor.list<Discrepancy>('discrepancies?limit=200');
  const discrepancy = discrepancies.find(
    ({ description }) => description === DEMO_DISCREPANCIES[key].description,
  );
  if (!discrepancy) throw new Error(`demo discrepancy ${key} has not been seeded`);
  return discrepancy;
}
