import {
  MAX_VOTE_COMMENT,
  mayBeUnder18,
  RATINGS,
  type Rating,
  type SharedCandidate,
} from '@callboard/contract';
import { html } from 'hono/html';
import { languageName } from '../../reference/languages';

const VOTE_NAMES: Record<Rating, string> = { yes: 'Yes', maybe: 'Maybe', no: 'No' };
const CREDITS_IN_SIGHT = 3;

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const thumb = (url: string | null) => url && html`<img src="${url}" alt="" loading="lazy" />`;

function face({ stageName, photoUrl, photoFullUrl }: SharedCandidate, isFirst: boolean) {
  if (!photoUrl) return html`<div class="face blank">No photo</div>`;
  return html`<a class="face" href="${photoFullUrl}" data-view="photo" aria-label="${stageName}">
    <img
      src="${photoUrl}"
      alt=""
      loading="${isFirst ? 'eager' : 'lazy'}"
      fetchpriority="${isFirst ? 'high' : 'auto'}"
    />
  </a>`;
}

const clips = (noun: string, videos: SharedCandidate['reels']) =>
  videos.map(({ url, thumbUrl, durationSec }, at) => {
    const name = `${noun} ${at + 1}`;
    return html`<a href="${url}" class="${noun}" data-view="video" aria-label="Play ${name}">
      ${thumb(thumbUrl)}<span>${name} · ${clock(durationSec)}</span>
    </a>`;
  });

function work({ takes, reels, portfolio }: SharedCandidate) {
  const photos = portfolio.map(({ url, thumbUrl, caption }, at) => {
    const name = caption || `Photo ${at + 1}`;
    return html`<a href="${url}" data-view="photo" aria-label="${name}">${thumb(thumbUrl)}</a>`;
  });
  const all = [...clips('take', takes), ...clips('reel', reels), ...photos];
  return all.length > 0 && html`<div class="work">${all}</div>`;
}

function details({ languages, skills, credits }: SharedCandidate) {
  const listed = (name: string, values: string[]) =>
    values.length > 0 &&
    html`<dt>${name}</dt>
      <dd>${values.map((value, at) => html`${at > 0 && ', '}<bdi>${value}</bdi>`)}</dd>`;
  const lines = credits
    .toSorted((a, b) => b.year - a.year)
    .map(
      ({ title, role, year }) =>
        html`<p>
          <bdi>${title}</bdi> <small>${role && html`<bdi>${role}</bdi>, `}${year}</small>
        </p>`,
    );
  const more = lines.splice(CREDITS_IN_SIGHT);
  const folded =
    more.length > 0 &&
    html`<details>
      <summary>${more.length} more</summary>
      ${more}
    </details>`;
  return html`<dl>
    ${listed('Languages', languages.map(languageName))} ${listed('Skills', skills)}
    ${
      lines.length > 0 &&
      html`<dt>Credits</dt>
        <dd>${lines}${folded}</dd>`
    }
  </dl>`;
}

const ballot = ({ stageName }: SharedCandidate) =>
  html`<fieldset aria-label="Your vote on ${stageName}" disabled>
    <div class="votes">
      ${RATINGS.map(
        (vote) =>
          html`<button type="button" value="${vote}" aria-pressed="false">
            ${VOTE_NAMES[vote]}
          </button>`,
      )}
    </div>
    <textarea
      rows="1"
      dir="auto"
      maxlength="${MAX_VOTE_COMMENT}"
      placeholder="Add a comment"
      aria-label="Comment on ${stageName}"
      autocomplete="off"
    ></textarea>
    <p class="state" aria-live="polite"></p>
  </fieldset>`;

export function candidateCard(candidate: SharedCandidate, isFirst: boolean) {
  const { id, stageName, age, heightCm, city } = candidate;
  return html`<article data-candidate="${id}" aria-label="${stageName}">
    ${face(candidate, isFirst)}
    <div class="about">
      <h3><bdi>${stageName}</bdi></h3>
      <p class="muted">
        Age ${age}${heightCm !== null && ` · ${heightCm} cm`} · <bdi>${city}</bdi>
        ${mayBeUnder18(age) && html`<b class="caution">May be under 18</b>`}
      </p>
      ${work(candidate)} ${ballot(candidate)} ${details(candidate)}
    </div>
  </article>`;
}
