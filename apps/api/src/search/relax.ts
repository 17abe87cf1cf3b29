import type { Relaxation, SearchParams } from '@callboard/contract';
import { looseningsOf, type Loosening, type Step } from './loosenings';

const MAX_RELAXATIONS = 6;

type Count = (params: SearchParams) => Promise<number>;

const applying = (params: SearchParams, steps: Step[]): SearchParams =>
  Object.assign({}, params, ...steps.map((step) => step.change));

async function offer(params: SearchParams, steps: Step[], count: Count): Promise<Relaxation> {
  const looser = applying(params, steps);
  const label = steps
    .map(({ label }, at) => (at === 0 ? label : label[0].toLowerCase() + label.slice(1)))
    .join(', ');
  return { label, params: looser, total: await count(looser) };
}

/** The steps of the lowest rung that finds someone. Dropping the filter is known to. */
async function smallestSteps(params: SearchParams, { rungs, drop }: Loosening, count: Count) {
  for (const rung of rungs) {
    const helpful: Step[] = [];
    for (const step of rung) if (await count(applying(params, [step]))) helpful.push(step);
    if (helpful.length > 0) return helpful;
  }
  return [drop];
}

/** Keeps each filter, most essential first, if it leaves someone; else loosens it just enough. */
async function loosenSeveral(params: SearchParams, loosenings: Loosening[], count: Count) {
  const steps = new Map(loosenings.map((loosening) => [loosening, loosening.drop]));
  if ((await count(applying(params, [...steps.values()]))) === 0) return [];
  for (const loosening of loosenings.toReversed()) {
    steps.delete(loosening);
    const stricter = applying(params, [...steps.values()]);
    if ((await count(stricter)) > 0) continue;
    steps.set(loosening, (await smallestSteps(stricter, loosening, count))[0]);
  }
  return loosenings.flatMap((loosening) => steps.get(loosening) ?? []);
}

/** Looser searches that have results, smallest changes first. Empty only if nobody is visible. */
export async function relax(params: SearchParams, count: Count): Promise<Relaxation[]> {
  const loosenings = looseningsOf(params);
  const helpful: Step[] = [];
  for (const loosening of loosenings) {
    if ((await count(applying(params, [loosening.drop]))) === 0) continue;
    helpful.push(...(await smallestSteps(params, loosening, count)));
  }
  if (helpful.length === 0) {
    const steps = await loosenSeveral(params, loosenings, count);
    return steps.length > 0 ? [await offer(params, steps, count)] : [];
  }
  const isDrop = (step: Step) => Number(loosenings.some(({ drop }) => drop === step));
  const offers = [];
  for (const step of helpful.sort((a, b) => isDrop(a) - isDrop(b)).slice(0, MAX_RELAXATIONS)) {
    offers.push(await offer(params, [step], count));
  }
  return offers;
}
