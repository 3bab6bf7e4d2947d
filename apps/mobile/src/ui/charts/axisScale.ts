const ROUND_MULTIPLES = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round, whole step of which `stepCount` cover `range`. */
export function getAxisStep(range: number, stepCount: number): number {
  const exactStep = Math.max(1, range / stepCount);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return magnitude * (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= exactStep) ?? 10);
}
