import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import { DEFAULT_UNIT } from '@airfield/domain/warehouse/format';
import { findPartBySku } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import type { DemoContext } from './demoContext.ts';
import { DEMO_BIN_ROWS, DEMO_PARTS, type DemoLot } from './parts.ts';
import { attachPicture } from './pictures/attachPicture.ts';

async function seedBins({ main }: DemoContext): Promise<Bin[]> {
  const bins = DEMO_BIN_ROWS.flatMap((names, y) => names.map((name, x) => ({ name, x, y })));
  return Promise.all(bins.filter((bin) => bin.name !== '').map((bin) => main.manager.post<Bin>('bins', bin)));
}

async function receiveLots(demo: DemoContext, part: Part, lots: DemoLot[]): Promise<void> {
  const lead = part.scope === 'non_airfield' ? demo.main.facilities : demo.main.maintenance;
  for (const { expiryDayOffset, ...lot } of lots) {
    demo.advanceMinutes(9);
    const expiresOn = expiryDayOffset === undefined ? null : demo.getDate(expiryDayOffset);
    await lead.post('inventory/receive_part', { ...lot, expiresOn, partId: part.id });
  }
}

export async function findDemoPart({ main }: DemoContext, sku: string): Promise<Part> {
  const part = findPartBySku(await main.manager.list<Part>('parts'), sku);
  if (!part) throw new Error(`no demo part has sku ${sku}`);
  return part;
}

export async function seedWarehouse(demo: DemoContext): Promise<void> {
  demo.setTime(-75, '08:10');
  const bins = await seedBins(demo);
  for (const { binName, picture, lots, ...fields } of DEMO_PARTS) {
    const binId = bins.find((bin) => bin.name === binName)?.id;
    const part = await demo.main.manager.post<Part>('parts', { unit: DEFAULT_UNIT, ...fields, binId });
    if (picture) await attachPicture(demo.main.manager, 'part', part.id, picture);
    await receiveLots(demo, part, lots);
  }

  demo.setTime(-2, '15:30');
  const coupling = await findDemoPart(demo, 'CPL-200');
  await demo.main.maintenance.post('inventory/count_part', {
    partId: coupling.id,
    quantity: 10,
    reason: 'Monthly count. Four went out with the plow crew.',
  });
}
