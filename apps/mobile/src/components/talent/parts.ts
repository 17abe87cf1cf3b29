// What Talent shows only after a tap or beside the results. A browser gets it in its second script.
export { SaveSearchSheet } from '@/components/saved-searches/NameSheets';
export { CategorySheet } from './CategorySheet';
export { FieldPanel } from './field/FieldPanel';
export { FilterPane, FilterSheet } from './filters/Filters';
export { PlaceSheet } from './PlaceSheet';
export { NoResults } from './results/NoResults';
