import type { FormField } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { TestAirport } from '@airfield/testing/airports';
import { createAsset } from '@airfield/testing/factories/assets';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import {
  createSubmittedInspection,
  createTemplate,
  startInspection,
} from '@airfield/testing/factories/inspections';
import { createOccurrence } from '@airfield/testing/factories/schedules';
import { screen } from '@testing-library/react-native';
import {
  createAirport,
  reconnectPhone,
  renderApp,
  restartApp,
  waitUntilSynced,
} from '../../../test/renderApp.tsx';
import type { TestPhone } from '../../../test/testPhone.tsx';
import { fillField, press } from '../../../test/userActions.ts';

const HOLES: FormField = { key: 'holes', type: 'condition', label: 'Holes', required: true };
const NOTE: FormField = { key: 'note', type: 'text', label: 'Note' };
const DEPTH: FormField = { key: 'depth', type: 'number', label: 'Depth' };
const OTHER_SECTION: FormField = { key: 'other', type: 'section', label: 'Other' };
const OVERVIEW: FormField = { key: 'overview', type: 'photo', label: 'Overview' };

async function openForm(airport: TestAirport, fields: FormField[]) {
  const template = await createTemplate(airport, { fields });
  const { id } = await airport.supervisor.post<Inspection>('inspections', { templateId: template.id });
  const route = `/inspections/${id}/edit`;
  return { id, route, phone: await renderApp(airport.supervisor, route) };
}

async function addPhoto(phone: TestPhone) {
  phone.media.selectFiles([{ fileName: 'apron.jpg' }]);
  await press('Add a photo');
  await press('Choose from library');
  await screen.findByLabelText('Open apron.jpg');
}

/** The supervisor starts an occurrence offline, and the field member then claims it on the server. */
async function startContestedOccurrence(airport: TestAirport) {
  const { id } = await createOccurrence(airport, { fields: [HOLES, OVERVIEW] });
  const phone = await renderApp(airport.supervisor, `/inspections/${id}`);
  phone.network.setOnline(false);
  await press(/^Start (inspection|early)$/);
  return { phone, claimed: await airport.field.post<Inspection>(`inspections/${id}/start`) };
}

it("shows a colleague's progress without a refresh", async () => {
  const airport = await createAirport();
  const { id, version } = await startInspection(airport, { fields: [HOLES, NOTE] });
  await renderApp(airport.supervisor, '/inspections');

  await airport.field.patch(`inspections/${id}`, { version, answers: { holes: 'satisfactory' } });

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

it('filters the list by name', async () => {
  const airport = await createAirport();
  await startInspection(airport);
  await renderApp(airport.supervisor, '/inspections');

  await fillField('Search by name', 'fuel');

  expect(await screen.findByText('Nothing here matches “fuel”.')).toBeOnTheScreen();
});

it("runs an asset's inspection offline", async () => {
  const airport = await createAirport();
  const asset = await createAsset(airport);
  await createTemplate(airport, { name: 'Asset check', fields: [HOLES, NOTE] });
  const phone = await renderApp(airport.supervisor, `/inspections/new?assetId=${asset.id}`);
  phone.network.setOnline(false);

  await press('Asset check');
  await press('Start inspection');
  await press('Holes: Satisfactory');
  await fillField('Note', 'Dry');
  await press('Submit inspection');
  await reconnectPhone(phone);

  expect(await airport.manager.list('inspections')).toMatchObject([
    { status: 'submitted', assetId: asset.id, answers: { holes: 'satisfactory', note: 'Dry' } },
  ]);
});

it('keeps the second offline run of an occurrence as an unscheduled inspection', async () => {
  const airport = await createAirport();
  const { phone, claimed } = await startContestedOccurrence(airport);

  await press('Holes: Unsatisfactory');
  await fillField('Description', 'Hole near the threshold');
  await press('Report discrepancy');
  await addPhoto(phone);
  await press('Submit inspection');
  await reconnectPhone(phone);

  expect(await airport.manager.list('inspections?status=submitted')).toMatchObject([
    {
      scheduleId: null,
      inspectorId: airport.supervisor.userId,
      answers: { holes: 'unsatisfactory' },
      discrepancyIds: [expect.any(String)],
      media: [{ fileName: 'apron.jpg' }],
    },
  ]);
  expect(await airport.manager.get(`inspections/${claimed.id}`)).toEqual(claimed);
});

it('continues an open form on the unscheduled inspection', async () => {
  const airport = await createAirport();
  const { phone } = await startContestedOccurrence(airport);
  await reconnectPhone(phone);
  await screen.findByText('Kept as an unscheduled inspection');

  await press('Holes: Satisfactory');
  await press('Submit inspection');
  await waitUntilSynced(phone);

  expect(await airport.manager.list('inspections?status=submitted')).toMatchObject([{ scheduleId: null }]);
});

it('names a missing required answer in its own section', async () => {
  const airport = await createAirport();
  await openForm(airport, [HOLES, OTHER_SECTION, NOTE]);

  await press('Next section');
  await press('Submit inspection');

  expect(await screen.findByText('Answer “Holes” to continue.')).toBeOnTheScreen();
});

it.each([
  ['Submit inspection', [DEPTH]],
  ['Next section', [DEPTH, OTHER_SECTION, NOTE]],
])('"%s" stays on an optional answer that is not a number', async (buttonLabel, fields) => {
  const { phone } = await openForm(await createAirport(), fields);
  await fillField('Depth', '3 in');

  await press(buttonLabel);
  await waitUntilSynced(phone);

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('3 in');
});

it('keeps a discrepancy under its question after it is fixed on the spot', async () => {
  const { phone } = await openForm(await createAirport(), [HOLES]);
  await press('Holes: Unsatisfactory');
  await fillField('Description', 'Loose stone');
  await press('Report discrepancy');

  await press('Loose stone');
  await press('Fixed on the spot?');
  await fillField('What was done', 'Swept up');
  await press('Mark corrected');
  await waitUntilSynced(phone);
  await press('Back');

  expect(await screen.findByText('Report another')).toBeOnTheScreen();
});

it("keeps today's inspection in the list once it is reviewed", async () => {
  const airport = await createAirport();
  const { id, version } = await createSubmittedInspection(airport);
  await renderApp(airport.supervisor, '/inspections');

  await airport.manager.post(`inspections/${id}/review`, { version });

  expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
});

it('prompts for the NOTAM in the review, after a triage that requires one', async () => {
  const airport = await createAirport();
  const { id } = await createSubmittedInspection(airport);
  await reportDiscrepancy(airport, { inspectionId: id });
  await renderApp(airport.supervisor, `/inspections/${id}`);

  await press('Triage');
  await press('Yes, it needs a NOTAM');

  expect(await screen.findByText('Air carriers must be told')).toBeOnTheScreen();
});

it('filters the answers to the unsatisfactory ones', async () => {
  const airport = await createAirport();
  const { id } = await createSubmittedInspection(airport, {
    fields: [HOLES, { key: 'ruts', type: 'condition', label: 'Ruts' }],
    answers: { holes: 'satisfactory', ruts: 'unsatisfactory' },
  });
  await renderApp(airport.supervisor, `/inspections/${id}`);

  await press('Unsatisfactory 1');

  expect(screen.getByText(/^(Holes|Ruts)$/)).toHaveTextContent('Ruts');
});

it('keeps typed text through a restart', async () => {
  const { phone, route } = await openForm(await createAirport(), [NOTE]);
  phone.network.setOnline(false);

  await fillField('Note', 'Standing water');
  await restartApp(phone, route);

  expect(await screen.findByDisplayValue('Standing water')).toBeOnTheScreen();
});

it('renders only the field that is typed in, out of 300', async () => {
  const fields = Array.from({ length: 300 }, (_, index) => ({
    ...NOTE,
    key: `note${index}`,
    label: `Note ${index}`,
  }));
  const { phone } = await openForm(await createAirport(), fields);
  // An input gets a new handler each time that its field renders.
  const listHandlers = () => screen.getAllByLabelText(/^Note \d+$/).map(({ props }) => props.onChangeText);
  const initialHandlers = listHandlers();

  await fillField('Note 7', 'Wet');
  await screen.findByText(/^1 of 300 answered/);
  await waitUntilSynced(phone);

  expect(listHandlers().filter((handler) => !initialHandlers.includes(handler))).toHaveLength(1);
});

it('shows the label and answer of a field that was removed from the template', async () => {
  const airport = await createAirport();
  const { id, templateId } = await createSubmittedInspection(airport, {
    fields: [NOTE],
    answers: { note: 'Dry' },
  });
  await airport.manager.patch(`templates/${templateId}`, { version: 1, fields: [HOLES] });

  await renderApp(airport.supervisor, `/inspections/${id}`);

  expect(screen.getByText('Note').parent).toHaveTextContent('NoteDry');
});

it("remembers Home's grid view", async () => {
  const airport = await createAirport();
  await createTemplate(airport);
  const phone = await renderApp(airport.supervisor);

  await press('Grid view');
  await restartApp(phone);

  expect(await screen.findByLabelText('Grid view, selected')).toBeOnTheScreen();
});
