import type { DemoContext } from './demoContext.ts';

export async function seedWorkOrderDetails(_demo: DemoContext): Promise<void> {}
