import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { formatMoney } from '@airfield/domain/text/format';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { buildFacts, buildTitle } from '@airfield/server/pdf/blocks';
import { renderPdf } from '@airfield/server/pdf/renderPdf';
import { uploadMedia } from '@airfield/testing/factories/media';
import { findDemoAsset } from './airfield/findDemoAsset.ts';
import type { DemoContext } from './demoContext.ts';
import { FLOOR_NAMES, renderFloorPlan, type FloorName } from './floorPlans.ts';
import { findDemoPart } from './seedWarehouse.ts';
import { drawSignature } from './signatures.ts';
import { DEMO_WORK_ORDER_DETAILS, type DemoWorkOrderDetails } from './workOrderDetails.ts';
import { DEMO_WORK_ORDERS, type DemoWorkOrder } from './workOrders.ts';

async function createTerminalMap({ main }: DemoContext, name: FloorName): Promise<TerminalMap> {
  const terminalMap = await main.manager.post<TerminalMap>('terminal-maps', { name });
  const bytes = await renderFloorPlan(name);
  await uploadMedia(main.manager, {
    entity: 'terminal_map',
    entityId: terminalMap.id,
    fileName: `${name}.png`,
    bytes,
  });
  return terminalMap;
}

async function addInvoice(
  { main, server }: DemoContext,
  { id, title }: WorkOrder,
  { invoice }: DemoWorkOrderDetails,
): Promise<void> {
  if (!invoice) return;
  const { number, vendor, amountCents } = invoice;
  const content = [
    buildTitle(vendor, `Invoice ${number}`),
    buildFacts({ Job: title, Total: formatMoney(amountCents, main.currency) }),
  ];
  const bytes = await renderPdf({
    title: `Invoice ${number}`,
    airport: main,
    createdAt: server.clock.getNow(),
    content,
  });
  const file = await uploadMedia(main.maintenance, {
    entity: 'work_order',
    entityId: id,
    fileName: `invoice-${number}.pdf`,
    mime: 'application/pdf',
    bytes,
  });
  await main.maintenance.post(`work-orders/${id}/invoices`, { vendor, amountCents, mediaId: file.id });
}

async function addPartsAndLocation(
  demo: DemoContext,
  workOrder: WorkOrder,
  details: DemoWorkOrderDetails,
  terminalMaps: TerminalMap[],
): Promise<void> {
  const { id, version, scope } = workOrder;
  const lead = scope === 'airfield' ? demo.main.maintenance : demo.main.facilities;
  const parts = await Promise.all(
    (details.parts ?? []).map(async (part) => ({ ...part, partId: (await findDemoPart(demo, part.sku)).id })),
  );
  const assets = await Promise.all(
    (details.assets ?? []).map(({ layer, title }) => findDemoAsset(demo.main, layer, title)),
  );
  const terminalMapId = terminalMaps.find(({ name }) => name === details.pin?.floorName)?.id;

  await lead.patch(`work-orders/${id}`, {
    version,
    neededParts: parts,
    assetIds: assets.map((asset) => asset.id),
    terminalPin: details.pin && { ...details.pin, terminalMapId },
  });
  for (const { partId, quantityIssued } of parts.filter((part) => part.quantityIssued)) {
    demo.advanceMinutes(20);
    await lead.post('inventory/issue_part', { partId, workOrderId: id, quantity: quantityIssued });
  }
}

async function finishWorkOrder(
  demo: DemoContext,
  id: string,
  { status, completionNote }: DemoWorkOrder,
): Promise<void> {
  const { technician, maintenance, supervisor } = demo.main;
  let workOrder = await technician.post<WorkOrder>(`work-orders/${id}/submit`, { completionNote });
  for (const signer of status === 'closed' ? [maintenance, supervisor] : [maintenance]) {
    demo.advanceMinutes(15);
    workOrder = await signer.post(`work-orders/${id}/sign`, {
      version: workOrder.version,
      signature: drawSignature(signer.tokens.user.name),
    });
  }
}

/** Continues the work orders of `seedWorkOrders`, now that the warehouse has stock. */
export async function seedWorkOrderDetails(demo: DemoContext): Promise<void> {
  demo.setTime(-90, '10:00');
  const terminalMaps = await Promise.all(FLOOR_NAMES.map((name) => createTerminalMap(demo, name)));

  for (const workOrder of await demo.main.manager.list<WorkOrder>('work-orders?sort=oldest')) {
    const details = DEMO_WORK_ORDER_DETAILS[workOrder.title];
    if (!details) continue;

    const target = DEMO_WORK_ORDERS.find(({ title }) => title === workOrder.title);
    demo.server.clock.setNow(workOrder.updatedAt);
    await addPartsAndLocation(demo, workOrder, details, terminalMaps);
    if (!target?.completionNote) continue;

    demo.advanceMinutes(270);
    await addInvoice(demo, workOrder, details);
    await finishWorkOrder(demo, workOrder.id, target);
  }
}
