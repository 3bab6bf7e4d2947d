/** "38%", or "1.3%" below 10%. */
export function formatPercentage(ratio: number): string {
  return `${Number((ratio * 100).toFixed(ratio < 0.1 ? 1 : 0))}%`;
}

export function describeDamageRate(damageRate: number): string {
  return `${formatPercentage(damageRate)} of US strikes cause damage`;
}
