import { createHandoverNote, createSighting } from '@airfield/testing/factories/wildlife';
import { chooseFiles } from '../support/chooseFiles.ts';
import { signInAs, test } from '../support/fixtures.ts';

test('the wildlife log and trends', async ({ app }) => {
  await app.openPath('/wildlife-events', await signInAs('supervisor'));
  await app.captureScreen('wildlife-log', 'Pronghorn');

  await app.press('Trends');
  await app.captureScreen('wildlife-trends', 'Highest risk of damage');

  await app.getText('By hour of day').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('wildlife-trends-hours', 'By species');

  await app.press('Search species');
  await app.captureScreen('species', 'Most seen here');

  await app.openPath('/species/history?name=Canada goose');
  await app.captureScreen('species-history', 'Last 12 months');
});

test('the wildlife map', async ({ app }) => {
  await app.openPath('/wildlife-events', await signInAs('supervisor'));
  await app.press('Map');
  await app.captureScreen('wildlife-map', /^\d+ reports$/);

  await app.press('Heat map');
  await app.press('30 days');
  await app.press('12 months');
  await app.captureScreen('wildlife-heat-map', /^\d{3} reports$/);

  await app.press('Heat map');
  await app.press('All species');
  await app.press('Pronghorn');
  await app.press(/^Pronghorn sighting/);
  await app.captureScreen('wildlife-map-selected', 'Edit on map');
});

test('a strike', async ({ app }) => {
  await app.openPath('/wildlife-events', await signInAs('supervisor'));
  await app.press('§139.337(b)');
  await app.captureScreen('wildlife-strike', 'Share PDF');

  await app.press('Comments 2');
  await app.captureScreen('wildlife-comments', 'Add a comment');

  await app.press('Edit');
  await app.captureScreen('wildlife-strike-edit', 'Save strike');

  await app.press('Impact and damage');
  await app.getText('Impact and damage').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('wildlife-strike-damage', 'Parts struck');
});

test('a sighting', async ({ app, page }) => {
  await app.openPath('/wildlife-events', await signInAs('supervisor'));
  await app.press('Log sighting');
  await app.captureScreen('wildlife-sighting-new', 'Save sighting');

  await app.press('Search or use a photo');
  await app.press('Identify from a photo');
  await chooseFiles(page, ['fence']);
  await app.getText('From your photo').evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await app.captureScreen('species-picker', 'Demo suggestions (fixed list)');

  await app.press('Confirm Canada goose');
  await app.setOnline(false);
  await app.press('Save sighting');
  await app.captureScreen('wildlife-log-offline', 'Report strike');

  await page.getByText('45 seen · Feeding').first().click();
  await app.captureScreen('wildlife-sighting', 'Species history');
});

test('patrol handovers', async ({ app }) => {
  await app.openPath('/wildlife-events', await signInAs('supervisor'));
  await app.press('Handover');
  await app.captureScreen('wildlife-handovers', 'Not acknowledged');

  await app.press('Not acknowledged');
  await app.captureScreen('wildlife-handover', 'Wildlife during the shift');
});

test('the first wildlife report', async ({ app, airport }) => {
  await app.openPath('/wildlife-events', airport.supervisor);
  await app.captureScreen('wildlife-log-empty', 'No wildlife logged yet');

  await app.press('Trends');
  await app.captureScreen('wildlife-trends-empty', 'No strikes in this period');

  await app.press('Report strike');
  await app.captureScreen('wildlife-strike-new', 'Send report');

  await app.press('Close');
  await app.press('Log sighting');
  await app.press('Save sighting');
  await app.captureScreen('wildlife-sighting-invalid', 'Choose a species.');
});

test("an airport's own species", async ({ app, airport }) => {
  const { id } = await airport.supervisor.post<{ id: string }>('species', {
    name: 'Black swift',
    group: 'swallow',
  });
  await app.openPath(`/species/${id}`, airport.supervisor);
  await app.captureScreen('species-own', 'Not reported here yet');

  await app.openPath('/species');
  await app.fillField('Search by name or FAA code', 'Elk');
  await app.press('Add a species');
  await app.captureScreen('species-add', 'Add species');
});

test('the handover form', async ({ app, airport }) => {
  await app.openPath('/handover-notes/new', airport.supervisor);
  await app.press('Save handover');
  await app.captureScreen('wildlife-handover-invalid', 'Write what the next patrol should know.');

  await createSighting(airport, { count: 12 });
  const note = await createHandoverNote(airport, {}, airport.supervisor);
  await app.openPath(`/handover-notes/${note.id}/edit`);
  await app.captureScreen('wildlife-handover-edit', 'Listed with your note');
});
