import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import {
  createLightedRunway,
  createRunwayLight,
  markOutOfService,
} from '@airfield/testing/factories/lighting';
import { signInAs, test } from '../support/fixtures.ts';

test('runway status', async ({ app }) => {
  await app.openPath('/', await signInAs('supervisor'));
  await app.captureScreen('home-runways', 'Runway 10R-28L: Closed');

  await app.press('Runway 10R-28L: Closed');
  await app.captureScreen('runway-status', 'RWY 10R/28L CLSD');

  await app.press('Back');
  await app.press('Runway 10L-28R: Lights');
  await app.captureScreen('runway-status-lighting', 'Lighting warning');

  await app.press('Back');
  await app.setOnline(false);
  await app.captureScreen('home-runways-offline', /^Runway status as of/);
});

test('NOTAM log', async ({ app }) => {
  await app.openPath('/notams', await signInAs('supervisor'));
  await app.captureScreen('notams', 'RWY 10R/28L CLSD');

  await app.press('RWY 10R/28L CLSD');
  await app.captureScreen('notam', 'Record cancellation');

  await app.press('More actions');
  await app.press('Edit NOTAM');
  await app.captureScreen('notam-edit', 'Save NOTAM');
});

test('a pasted NOTAM', async ({ app }) => {
  await app.openPath('/notams/new', await signInAs('supervisor'));
  await app.fillField('Text', '!ZHP 03/021 ZHP RWY 03/21 CLSD 2703081400-2703082300');
  await app.captureScreen('notam-new-pasted', 'Found in the text');
});

test('a reportable finding', async ({ app, airport }) => {
  const { id } = await reportDiscrepancy(airport);
  await app.openPath(`/discrepancies/${id}`, airport.supervisor);
  await app.press('Triage');
  await app.captureScreen('discrepancy-triage', 'Must air carriers be told?');

  await app.press('Yes, it needs a NOTAM');
  await app.captureScreen('discrepancy-notam-missing', 'Air carriers must be told');
});

test('the first NOTAM', async ({ app, airport }) => {
  await app.openPath('/notams', airport.supervisor);
  await app.captureScreen('notams-empty', 'No current NOTAMs');

  await app.press('Record a NOTAM');
  await app.press('Save NOTAM');
  await app.captureScreen('notam-new-invalid', 'Enter the text as it was filed.');
});

test('lighting limits', async ({ app }) => {
  await app.openPath('/lighting-systems', await signInAs('manager'));
  await app.captureScreen('lighting-systems', /^At limit/);

  await app.press(/^At limit/);
  await app.captureScreen('lighting-system', 'Work order for 1 light');

  await app.press('Edit limits and lights');
  await app.captureScreen('lighting-system-edit', 'Save system');
});

test('lights in no system', async ({ app, airport }) => {
  const { lights } = await createLightedRunway(airport);
  await Promise.all(lights.slice(0, 2).map((light) => markOutOfService(airport, light)));
  await createRunwayLight(airport, { along: 550, right: 200 });
  await app.openPath('/lighting-systems', airport.manager);
  await app.captureScreen('lighting-below-limit', '1 light is in no system');

  await app.press('1 light is in no system');
  await app.press('Light 550');
  await app.captureScreen('lighting-ungrouped', 'Add Light 550 to');
});

test('a readiness alert', async ({ app, airport }) => {
  await reportDiscrepancy(airport, { notamRequired: true });
  await airport.applyTimeBasedRules();
  await app.openPath('/alerts', airport.supervisor);

  await app.press('NOTAM missing');
  await app.press('Acknowledge');
  await app.captureScreen('readiness-acknowledge', 'Save note');
});

test('readiness', async ({ app, airport }) => {
  await app.openPath('/readiness', await signInAs('supervisor'));
  await app.captureScreen('readiness', 'NOTAM missing');

  await app.getText(/^The ground is too wet/).scrollIntoViewIfNeeded();
  await app.captureScreen('readiness-acknowledged', 'Acknowledged');

  await app.openPath('/readiness', airport.supervisor);
  await app.captureScreen('readiness-empty', 'No gaps found');
});
