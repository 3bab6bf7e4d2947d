import type { DemoContext } from './demoContext.ts';

export async function seedWarehouse(_demo: DemoContext): Promise<void> {}
