import type { Flags } from '@airfield/domain/system/schemas';
import type { Pool } from 'pg';
import type { Database } from './database/tables.ts';
import type { Mailer } from './features/mail/mailer.ts';
import type { MediaStore } from './features/media/mediaStore.ts';
import type { SpeciesData } from './features/species/speciesData.ts';

export interface Clock {
  /** Returns the current instant in ISO 8601 UTC. */
  getNow: () => string;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

/** Everything that an entry point hands to the server. */
export interface Services extends SpeciesData {
  database: Database;
  /** The pool under `database`, for the connections that LISTEN and run jobs. */
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  jwtSecret: string;
  disabledFlags: (keyof Flags)[];
}
