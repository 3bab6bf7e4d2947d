import type { DemoContext } from './demoContext.ts';

export async function seedHazards(_demo: DemoContext): Promise<void> {}
