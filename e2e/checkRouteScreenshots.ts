import { globSync, readFileSync } from 'node:fs';
import { URLPattern } from 'node:url';
import { SCREENSHOT_DIRECTORY } from './support/captureScreen.ts';

// Fails if `npm run screenshots` captured no screen of one of the app's routes.

/** "(airport)/tasks/[id]/index.tsx" gives "/tasks/:id". */
function toRoutePattern(filePath: string): string {
  const segments = filePath.replace(/\.tsx$/, '').split('/');
  const urlSegments = segments.filter((segment) => segment !== 'index' && !segment.startsWith('('));
  return `/${urlSegments.join('/')}`.replace(/\[(\w+)\]/g, ':$1').replace('+not-found', '*');
}

// Descending order puts a fixed segment before a parameter, and the wildcard last, as the router does.
const routePatterns = globSync('**/[!_]*.tsx', { cwd: 'apps/mobile/src/app' }).map(toRoutePattern);
const matchOrder = ['/', ...routePatterns.toSorted().reverse()];

const capturedPatterns = globSync(`${SCREENSHOT_DIRECTORY}/*.url`).map((filePath) => {
  const url = readFileSync(filePath, 'utf8');
  return matchOrder.find((pathname) => new URLPattern({ pathname }).test(url));
});

const missingPatterns = routePatterns.filter((pattern) => !capturedPatterns.includes(pattern));
if (missingPatterns.length > 0) {
  console.error(`No spec in e2e/screens captures these routes:\n${missingPatterns.join('\n')}`);
  process.exitCode = 1;
} else {
  console.log(`Each of the ${routePatterns.length} routes has a screenshot.`);
}
