import { simulateInspection } from '@airfield/dev/simulator/simulateInspection';
import type { FormField } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { TestAirport } from '@airfield/testing/airports';
import { createTemplate } from '@airfield/testing/factories/inspections';
import { createOccurrence } from '@airfield/testing/factories/schedules';
import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { test } from '../support/fixtures.ts';
import type { PreviewDriver } from '../support/previewDriver.ts';

type Ratios = [x: number, y: number];

function buildFields(count: number): FormField[] {
  return Array.from({ length: count }, (_, index) => ({
    key: `item${index}`,
    type: 'yes_no',
    label: `Item ${index}`,
  }));
}

async function openForm(app: PreviewDriver, airport: TestAirport, fields: FormField[]) {
  const template = await createTemplate(airport, { fields });
  const { id } = await airport.supervisor.post<Inspection>('inspections', { templateId: template.id });
  await app.openPath(`/inspections/${id}/edit`, airport.supervisor);
  return id;
}

/** Drags between two points, given as ratios of the element's size. */
async function dragAcross(element: Locator, start: Ratios, end: Ratios) {
  await element.hover();
  const { x, y, width, height } = await element.evaluate(
    (node) => node.getBoundingClientRect().toJSON() as DOMRect,
  );
  const { mouse } = element.page();
  await mouse.move(x + start[0] * width, y + start[1] * height);
  await mouse.down();
  await mouse.move(x + end[0] * width, y + end[1] * height, { steps: 20 });
  await mouse.up();
}

async function getDominantChannel(element: Locator, [x, y]: Ratios) {
  const { data, info } = await sharp(await element.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset = (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * 3;
  const channels = [...data.subarray(offset, offset + 3)];
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

/** Stored landscape with a green top left quarter, and so shown portrait with a green top right quarter. */
function renderRotatedPhoto() {
  const svg =
    '<svg width="400" height="200"><path d="M0 0h400v200H0z" fill="blue"/><path d="M0 0h200v100H0z" fill="lime"/></svg>';
  return sharp(Buffer.from(svg)).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

test('a mark on a photo with EXIF orientation 6 stays where it was drawn', async ({ app, page, airport }) => {
  const id = await openForm(app, airport, [{ key: 'damage', type: 'annotation', label: 'Damage' }]);
  await app.press('Add a photo to mark up');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Choose from library');
  await (
    await fileChooser
  ).setFiles({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer: await renderRotatedPhoto() });
  await app.press('Mark up');
  await dragAcross(app.getLabeled('Drawing area'), [0.6, 0.25], [0.9, 0.25]);
  await app.press('Done');
  await expect
    .poll(() => airport.manager.get(`inspections/${id}`))
    .toMatchObject({ media: [{}], answers: { damage: { marks: [{}] } } });

  await app.openPath(`/inspections/${id}`, airport.manager);

  const photo = app.getLabeled('Damage, with 1 mark');
  await expect.poll(() => getDominantChannel(photo, [0.75, 0.35])).toBe('green');
  expect(await getDominantChannel(photo, [0.75, 0.25])).toBe('red');
  expect(await photo.evaluate((node) => node.clientWidth / node.clientHeight)).toBeCloseTo(0.5, 1);
});

test('submitting scrolls to a required field without an answer', async ({ app, airport }) => {
  await openForm(
    app,
    airport,
    buildFields(40).with(15, { key: 'gate', type: 'yes_no', label: 'Gate locked', required: true }),
  );

  await app.press('Submit inspection');

  await expect(app.getText('Answer “Gate locked” to continue.')).toBeInViewport();
});

test('dragging a field reorders the template', async ({ app, airport }) => {
  const { id } = await createTemplate(airport, { fields: buildFields(3) });
  await app.openPath(`/templates/${id}/edit`, airport.manager);

  await dragAcross(app.getLabeled('Drag Item 0'), [0.5, 0.5], [0.5, 2.6]);
  await app.press('Save template');

  await expect
    .poll(() => airport.manager.get(`templates/${id}`))
    .toMatchObject({ fields: [{ key: 'item1' }, { key: 'item2' }, { key: 'item0' }] });
});

test('holding a dragged field at the bottom edge scrolls it to the end of a long template', async ({
  app,
  page,
  airport,
}) => {
  const fields = buildFields(30);
  const { id } = await createTemplate(airport, { fields });
  await app.openPath(`/templates/${id}/edit`, airport.manager);

  await app.getLabeled('Drag Item 0').hover();
  await page.mouse.down();
  await page.mouse.move(350, 800, { steps: 20 });
  await expect(app.getLabeled('Add field')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await app.press('Save template');

  await expect
    .poll(() => airport.manager.get(`templates/${id}`))
    .toMatchObject({ fields: [...fields.slice(1), fields[0]] });
});

test("the simulator's percentage climbs without a refresh", async ({ app, airport }) => {
  await createOccurrence(airport, { name: 'Gate check', fields: buildFields(4) });
  await app.openPath('/', airport.supervisor);
  await app.getText('Gate check').waitFor();

  const simulation = simulateInspection(airport.field);

  await expect(app.getText(/^(0|25)%$/)).toBeVisible();
  await expect(app.getText(/^(50|75)%$/)).toBeVisible();
  await simulation;
});
