import type { DemoContext } from './demoContext.ts';

export async function seedPart139Records(_demo: DemoContext): Promise<void> {}
