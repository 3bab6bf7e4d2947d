import type { DemoContext } from './demoContext.ts';

export async function seedDirectory(_demo: DemoContext): Promise<void> {}
