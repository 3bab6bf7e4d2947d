import type { DemoContext } from './demoContext.ts';

export async function seedWildlife(_demo: DemoContext): Promise<void> {}
