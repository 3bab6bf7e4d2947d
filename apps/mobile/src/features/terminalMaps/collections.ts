import type { Collection } from '../../sync/collection.ts';
import { terminalMapCollection } from './queries.ts';

export const TERMINAL_MAP_COLLECTIONS: Collection[] = [terminalMapCollection];
