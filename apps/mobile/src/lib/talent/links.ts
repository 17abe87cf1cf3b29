import { router, type Href } from 'expo-router';
import { originOf, tidy, type Search } from './search';

export const talentLink = (search: Search = {}): Href => ({
  pathname: '/talent',
  params: tidy(search),
});

/** Goes to a search's results from any depth, leaving no screens over the tabs. */
export function showSearch(search: Search) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(talentLink(search));
}

/** The screen reads the brief and replaces it with the search that it means. */
export const talentLinkForBrief = (brief: string): Href => ({
  pathname: '/talent',
  params: { brief },
});

/** "Find talent for this role": the screen replaces it with the call's requirements. */
export const talentLinkForCall = (callId: string): Href => ({
  pathname: '/talent',
  params: { forCall: callId },
});

/** Where distances are measured from, and which role is being cast. */
const viewpointOf = (search: Search) => tidy({ ...originOf(search), callId: search.callId });

/** With only a `callId`, distance is from that call's place; with nothing, from the business. */
export const artistLink = (id: string, from: Search = {}): Href => ({
  pathname: '/artists/[id]',
  params: { id, ...viewpointOf(from) },
});

/** A parameter each, since an id may hold any sign that could join them. */
export const COMPARED = ['a', 'b', 'c', 'd'];
export const COMPARE = { min: 2, max: COMPARED.length };

export const comparing = (ids: string[]) =>
  Object.fromEntries(COMPARED.map((name, at) => [name, ids.at(at)]));

export const compareLink = (ids: string[], from: Search = {}): Href => ({
  pathname: '/compare',
  params: { ...comparing(ids), ...viewpointOf(from) },
});
