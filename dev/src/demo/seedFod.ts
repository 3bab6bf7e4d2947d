import type { DemoContext } from './demoContext.ts';

export async function seedFod(_demo: DemoContext): Promise<void> {}
