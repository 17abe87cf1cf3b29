import { MAX_REVIEWER_NAME, type SharedReview } from '@callboard/contract';
import { colors, MARK } from '@callboard/contract/look';
import { html } from 'hono/html';
import { assets } from './assets';
import { candidateCard } from './candidate';

type Markup = ReturnType<typeof html>;

const WORDMARK = html`<p class="wordmark">
  <svg aria-hidden="true" width="20" height="20" viewBox="0 0 48 48">
    <path d="${MARK.card}" fill="${colors.accent}" />
    <path d="${MARK.sitter}" fill="${colors['on-accent']}" />
    <path d="${MARK.pin}" fill="${colors.ink}" />
  </svg>
  Callboard
</p>`;

const FOR_VOTING = html`<footer>
    <p id="trouble" role="alert" hidden>
      <span></span><button type="button" id="retry">Retry</button>
    </p>
    <p>
      <span id="progress">Only the sender sees your votes.</span>
      <button type="button" id="rename" hidden>Not you?</button>
    </p>
    <noscript>Voting needs JavaScript.</noscript>
  </footer>
  <dialog id="naming" aria-labelledby="naming-title">
    <form>
      <h2 id="naming-title">Who is voting?</h2>
      <p class="muted">The sender sees this name beside your votes.</p>
      <label for="name">Your name</label>
      <input id="name" dir="auto" autocomplete="name" maxlength="${MAX_REVIEWER_NAME}" required />
      <button class="main">Continue</button>
      <button type="button" data-close>Cancel</button>
    </form>
  </dialog>`;

const FOR_PREVIEW = html`<footer data-preview>
  <p>A preview: voting is off, and the link does not count as opened.</p>
</footer>`;

const VIEWER = html`<dialog id="viewer" aria-label="Viewer">
  <header><span></span><button type="button" data-close>Close</button></header>
  <div></div>
</dialog>`;

const page = (title: string, body: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="${colors.bar}" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        ${assets().style}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

export function reviewDocument({ title, companyName, roles }: SharedReview, isPreview: boolean) {
  const first = roles.at(0)?.candidates[0];
  const sections = roles.map(
    (role) =>
      html`<section>
        <h2><bdi>${role.title}</bdi></h2>
        <div class="cards">
          ${role.candidates.map((candidate) => candidateCard(candidate, candidate === first))}
        </div>
      </section>`,
  );
  return page(
    `${title} · ${companyName}`,
    html`<main>
        <header>
          <p class="eyebrow"><bdi>${companyName}</bdi></p>
          ${WORDMARK}
          <h1><bdi>${title}</bdi></h1>
        </header>
        ${first ? sections : html`<p class="muted">These profiles are no longer available.</p>`}
      </main>
      ${isPreview ? FOR_PREVIEW : FOR_VOTING} ${VIEWER} ${assets().script}`,
  );
}

export const refusalDocument = (heading: string, message: string) =>
  page(
    heading,
    html`<main class="refusal">
      ${WORDMARK}
      <h1>${heading}</h1>
      <p class="muted">${message}</p>
    </main>`,
  );
