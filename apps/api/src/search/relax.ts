import type { Relaxation, SearchParams } from '@callboard/contract';
import { looseningsOf, type Loosening, type Step } from './loosenings';

const MAX_RELAXATIONS = 6;

type Count = (params: SearchParams) => number;

const applying = (params: SearchParams, steps: Step[]): SearchParams =>
  Object.assign({}, params, ...steps.map((step) => step.change));

function offer(params: SearchParams, steps: Step[], count: Count): Relaxation {
  const looser = applying(params, steps);
  const label = steps
    .map(({ label }, at) => (at === 0 ? label : label[0].toLowerCase() + label.slice(1)))
    .join(', ');
  return { label, params: looser, total: count(looser) };
}

/** The steps of the lowest rung that finds someone. Dropping the filter is known to. */
function smallestSteps(params: SearchParams, { rungs, drop }: Loosening, count: Count): Step[] {
  for (const rung of rungs) {
    const helpful = rung.filter((step) => count(applying(params, [step])) > 0);
    if (helpful.length > 0) return helpful;
  }
  return [drop];
}

/** Keeps each filter, most essential first, if it leaves someone; else loosens it just enough. */
function loosenSeveral(params: SearchParams, loosenings: Loosening[], count: Count): Step[] {
  const steps = new Map(loosenings.map((loosening) => [loosening, loosening.drop]));
  if (count(applying(params, [...steps.values()])) === 0) return [];
  for (const loosening of loosenings.toReversed()) {
    steps.delete(loosening);
    const stricter = applying(params, [...steps.values()]);
    if (count(stricter) > 0) continue;
    steps.set(loosening, smallestSteps(stricter, loosening, count)[0]);
  }
  return loosenings.flatMap((loosening) => steps.get(loosening) ?? []);
}

/** Looser searches that have results, smallest changes first. Empty only if nobody is visible. */
export function relax(params: SearchParams, count: Count): Relaxation[] {
  const loosenings = looseningsOf(params);
  const helpful = loosenings.filter(({ drop }) => count(applying(params, [drop])) > 0);
  if (helpful.length === 0) {
    const steps = loosenSeveral(params, loosenings, count);
    return steps.length > 0 ? [offer(params, steps, count)] : [];
  }
  const isDrop = (step: Step) => Number(helpful.some(({ drop }) => drop === step));
  return helpful
    .flatMap((loosening) => smallestSteps(params, loosening, count))
    .sort((a, b) => isDrop(a) - isDrop(b))
    .slice(0, MAX_RELAXATIONS)
    .map((step) => offer(params, [step], count));
}
