import { endsWith, holds, type Sentence, type Span } from '../text/sentence';

const OR = holds('or|/|ya');
const AND = holds('and|\\+|plus|with');
const ANY_OF = endsWith(
  '(?:either|(?:any|1|any 1) of(?: the following| these)?|any 1|at least 1(?: of)?)(?: [:,-])?',
);
const ANY_WILL_DO = holds('either (?:is|will|language|1|works)|any 1|any of (?:these|them)');
const MAX_GAP = 3;

/** Parts a list into what is all needed, and each of those into alternatives: "a, and b or c". */
export function alternativesOf<Item extends Span>(sentence: Sentence, items: Item[]): Item[][] {
  const groups: Item[][] = [];
  // A comma means what the list's next conjunction does, so the list is read from its end.
  let isOr = false;
  for (let place = items.length - 1; place >= 0; place--) {
    const [item, next] = [items[place], items.at(place + 1)];
    const gap = next && sentence.keys({ start: item.end, end: next.start });
    if (!next || gap === undefined || next.start - item.end > MAX_GAP) {
      isOr =
        ANY_WILL_DO.test(sentence.after(item)) ||
        ANY_OF.test(sentence.before(items[0])) ||
        /^(?:, [^ ,]+ )*(?:, )?or /.test(sentence.after(item));
      groups.unshift([item]);
      continue;
    }
    if (AND.test(gap) && !/and (?:\/ )?or/.test(gap)) isOr = false;
    else if (OR.test(gap)) isOr = true;
    if (isOr && gap) groups[0].unshift(item);
    else groups.unshift([item]);
  }
  return groups;
}
