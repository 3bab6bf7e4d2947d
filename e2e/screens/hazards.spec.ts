import { signInAs, test } from '../support/fixtures.ts';

test('the register and a hazard', async ({ app, page }) => {
  await app.openPath('/hazards', await signInAs('supervisor'));
  await app.captureScreen('hazards', 'Open hazards by risk');

  await app.press('Service road crossing hidden by construction fence');
  await app.captureScreen('hazard', 'Corrective actions');

  await page.getByText('Move the fence back 40 ft').first().click();
  await app.captureScreen('hazard-action', 'Save action');

  await page.keyboard.press('Escape');
  await app.getText('Risk assessments').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('hazard-assessments', 'Confirmed on site.');

  await app.press('Reassess risk');
  await app.captureScreen('hazard-assessment', 'Save assessment');

  await app.press('Close');
  await app.press('More actions');
  await app.press('Edit hazard');
  await app.captureScreen('hazard-edit', 'Save hazard');
});

test('the first hazard, offline', async ({ app, airport }) => {
  await app.openPath('/hazards', airport.supervisor);
  await app.captureScreen('hazards-empty', 'No open hazards');

  await app.setOnline(false);
  await app.press('New hazard');
  await app.fillField('Title', 'Blind road crossing');
  await app.press('How likely is it?');
  await app.captureScreen('hazard-likelihood', 'About once a month');

  await app.press('Probable');
  await app.press('How bad would it be?');
  await app.press('Hazardous');
  await app.captureScreen('hazard-new', 'High');

  await app.press('Report hazard');
  await app.getText('Hazard reported').waitFor({ state: 'hidden' });
  await app.captureScreen('hazard-unsent', 'Not sent. Nobody has been alerted yet.');
});
