import type { DemoContext } from './demoContext.ts';

export async function seedMedia(_demo: DemoContext): Promise<void> {}
