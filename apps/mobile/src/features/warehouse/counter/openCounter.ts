import { router } from 'expo-router';
import type { CounterParameters } from './counterTypes.ts';

export function openCounter(parameters: CounterParameters = {}): void {
  router.push({ pathname: '/parts/counter', params: parameters });
}
