export interface Risk {
  likelihood: number;
  severity: number;
}

export const RISK_LEVELS = ['low', 'medium', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const RATINGS = [1, 2, 3, 4, 5];

const LIKELIHOOD_LABELS = ['Extremely improbable', 'Extremely remote', 'Remote', 'Probable', 'Frequent'];
const SEVERITY_LABELS = ['Minimal', 'Minor', 'Major', 'Hazardous', 'Catastrophic'];
const CATASTROPHIC_SEVERITY = 5;

/** Screens show words, because the FAA numbers severity in the opposite direction. */
export function getRatingLabel(dimension: keyof Risk, rating: number): string {
  return (dimension === 'likelihood' ? LIKELIHOOD_LABELS : SEVERITY_LABELS)[rating - 1] ?? '';
}

export function getRiskScore({ likelihood, severity }: Risk): number {
  return likelihood * severity;
}

export function getRiskLevel(risk: Risk): RiskLevel {
  const score = getRiskScore(risk);
  if (score >= 15) return 'high';
  return score >= 5 ? 'medium' : 'low';
}

export function needsEscalation(risk: Risk): boolean {
  return getRiskLevel(risk) === 'high' || risk.severity === CATASTROPHIC_SEVERITY;
}

/** "Probable × Hazardous" */
export function describeRisk({ likelihood, severity }: Risk): string {
  return `${getRatingLabel('likelihood', likelihood)} × ${getRatingLabel('severity', severity)}`;
}

/** Returns null until both ratings are given. */
export function toRisk(
  likelihood: number | null | undefined,
  severity: number | null | undefined,
): Risk | null {
  return likelihood && severity ? { likelihood, severity } : null;
}
