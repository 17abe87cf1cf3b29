import { RADIUS_KM, searchParams } from '@callboard/contract';
import { CM_PER_INCH } from './labels';

/** Reads what was typed into a filter. NaN means that it could not be understood. */
export type NumberReader = (typed: string) => number;

const FEET = /^([1-8])\s*(?:(?:['’′]|ft|feet|\s)\s*(?:(1[01]|\d)\s*(?:["”″]|''|in)?)?)?$/i;
const METRES = /^([12][.,]\d{1,2})\s*m?$/i;
const whole = (typed: string, unit: RegExp) => Number(/^\d+$/.exec(typed.replace(unit, ''))?.[0]);

export const readAge: NumberReader = (typed) =>
  searchParams.shape.ageMin.safeParse(whole(typed, /\s*(y|yrs|years)$/i)).data ?? NaN;

/** "170", "170 cm", "1.70 m", "5'7" or "5 ft 7". "5.7" is refused: it may mean 5′7″ or 5′8″. */
export const readHeight: NumberReader = (typed) => {
  const feet = FEET.exec(typed);
  if (feet) return Math.round((Number(feet[1]) * 12 + Number(feet[2] ?? 0)) * CM_PER_INCH);
  const metres = METRES.exec(typed);
  if (metres) return Math.round(Number(metres[1].replace(',', '.')) * 100);
  return searchParams.shape.heightMin.safeParse(whole(typed, /\s*cm$/i)).data ?? NaN;
};

export const readRadius: NumberReader = (typed) => {
  const km = Number(typed.replace(/\s*km$/i, '').replace(',', '.'));
  return km >= RADIUS_KM.min && km <= RADIUS_KM.max ? km : NaN;
};
