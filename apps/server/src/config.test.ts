import { expect, it } from 'vitest';
import { readServerConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///airfield',
  JWT_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/airfield/media',
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'airfield@example.com',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name}: is not set`);
});

it('refuses a short JWT_SECRET', () => {
  expect(() => readServerConfig({ ...ENVIRONMENT, JWT_SECRET: 'secret' })).toThrow('at least 32 characters');
});

it('reads DISABLED_FLAGS as a list', () => {
  const config = readServerConfig({ ...ENVIRONMENT, DISABLED_FLAGS: 'pm_compliance, species_id' });

  expect(config.DISABLED_FLAGS).toEqual(['pm_compliance', 'species_id']);
});
