import type { DemoContext } from './demoContext.ts';

export async function seedMaintenance(_demo: DemoContext): Promise<void> {}
