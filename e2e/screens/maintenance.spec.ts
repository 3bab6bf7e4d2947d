import { advancePmWorkOrder, createPmSchedule } from '@airfield/testing/factories/maintenance';
import { signInAs, test } from '../support/fixtures.ts';

test('schedules and compliance', async ({ app }) => {
  await app.openPath('/pm-schedules', await signInAs('manager'));
  await app.captureScreen('pm-schedules', 'Sweeper service');

  await app.press('Sweeper service');
  await app.captureScreen('pm-schedule', 'Used since the last service');

  await app.press('More actions');
  await app.press('Edit schedule');
  await app.getText('Usage between services').scrollIntoViewIfNeeded();
  await app.captureScreen('pm-schedule-edit', 'Save schedule');

  await app.openPath('/pm-schedules');
  await app.press('Compliance');
  await app.captureScreen('pm-compliance', 'Completed on time');

  await app.press('Pavement · Rubber removal');
  await app.captureScreen('pm-occurrences', '$6,200.00');
});

test('an overdue schedule', async ({ app }) => {
  await app.openPath('/pm-schedules?status=overdue', await signInAs('maintenance'));
  await app.press('Regulator 1 output test');
  await app.captureScreen('pm-schedule-overdue', 'Open work order');
});

test('meters', async ({ app, page }) => {
  await app.openPath('/pm-schedules', await signInAs('supervisor'));
  await app.press('Meters');
  await app.captureScreen('meters', 'Sweeper engine hours');

  await app.press('Sweeper engine hours');
  await app.captureScreen('meter', 'Recent readings');

  await app.press('Add reading');
  await app.fillField('Reading', '12');
  await app.press('Save reading');
  await app.captureScreen('meter-reading-lower', 'The meter was replaced');

  await page.keyboard.press('Escape');
  await app.press('Remove latest');
  await app.captureScreen('meter-reading-remove', 'Remove reading');

  await app.press('Go back');
  await app.press('More actions');
  await app.press('Edit meter');
  await app.captureScreen('meter-edit', 'Save meter');
});

test('a new airport', async ({ app, airport }) => {
  await app.openPath('/pm-schedules?status=overdue', airport.manager);
  await app.captureScreen('pm-schedules-none-overdue', 'Nothing is overdue');

  await app.press('See all schedules');
  await app.captureScreen('pm-schedules-empty', 'Add a schedule');

  await app.press('Compliance');
  await app.captureScreen('pm-compliance-empty', 'Nothing was due');

  await app.openPath('/pm-schedules/new');
  await app.press('Save schedule');
  await app.captureScreen('pm-schedule-new-invalid', 'Choose an asset.');

  await app.openPath('/meters/new');
  await app.captureScreen('meter-new', 'Save meter');

  const schedule = await createPmSchedule(airport, { nextDue: '2027-01-01' });
  await advancePmWorkOrder(airport, schedule, 'rejected');
  await app.openPath(`/pm-schedules/${schedule.id}`);
  await app.captureScreen('pm-schedule-rejected', 'Raise again');
});
