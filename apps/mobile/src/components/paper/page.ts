import type { ArtistCard, PipelineRow } from '@callboard/contract';
import dayjs from 'dayjs';
import { html, raw } from 'hono/html';
import { RATING_LOOKS } from '@/components/stage/ratings';
import type { Page } from '@/hooks/useExports';
import { dotted, formatBuild, UNDER_18 } from '@/lib/talent/labels';
import { colors } from '@/theme';

export type Markup = ReturnType<typeof html>;

export interface Paper {
  kind: string;
  title: string;
  summary: string;
  body: (withNotes: boolean) => Markup;
}

// The device's own fonts cover every script. iOS breaks pages inside grids, but not inline blocks.
const STYLE = `
@page { margin: 12mm }
* { box-sizing: border-box; margin: 0 }
body { color: ${colors.bar}; font: 9pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
header { border-bottom: 2pt solid ${colors.accent}; margin-bottom: 4mm; padding-bottom: 2mm }
h1 { font-size: 20pt; font-weight: 800; line-height: 1.25 }
h2 { font-size: 12pt; margin-bottom: 2mm; break-after: avoid }
h3 { font-size: 10.5pt }
.muted { color: ${colors.track} }
.label, th { color: ${colors.track}; font-size: 7.5pt; font-weight: 700; letter-spacing: .06em; text-transform: uppercase }
.note { border-left: 1.5pt solid ${colors.accent}; margin-top: 1mm; padding-left: 1.5mm; white-space: pre-wrap }
.photo { display: block; border: .5pt solid ${colors.plate}; border-radius: 2mm; object-fit: cover; object-position: 50% 20% }
.faces { break-inside: avoid; margin-right: -4mm }
.face { display: inline-block; width: 25%; padding: 0 4mm 5mm 0; vertical-align: top }
.face .photo { width: 100%; height: 46mm; margin-bottom: 1.5mm }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { border-bottom: .5pt solid ${colors.plate}; padding: 2mm 3mm 2mm 0; text-align: left; vertical-align: top }
td .photo { width: 17mm; height: 21mm }
`;

/** A right-to-left name must not reorder the text around it. */
export const isolated = (text: string | null | undefined) => html`<bdi>${text}</bdi>`;

export const photoOf = (artist: ArtistCard | null) =>
  artist?.photoUrl
    ? html`<img class="photo" alt="" src="${artist.photoUrl}" />`
    : html`<div class="photo"></div>`;

export const factsOf = (artist: ArtistCard) =>
  html`<p>${formatBuild(artist)} · ${isolated(artist.city)}</p>
    ${artist.age <= 18 && html`<p class="label">${UNDER_18}</p>`}`;

export const noteOf = (text: string | null | undefined) =>
  text && html`<p class="note">${isolated(text)}</p>`;

export const verdictOf = ({ rating, note }: PipelineRow) =>
  noteOf(dotted(rating && RATING_LOOKS[rating].label, note));

export function toPage(paper: Paper, company: string | undefined, withNotes: boolean): Page {
  const title = `${paper.title} - ${paper.kind}`;
  const printed = `Printed ${dayjs().format('D MMM YYYY, h:mm A')}`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <header>
          <p class="label">${dotted(paper.kind, company)}</p>
          <h1>${isolated(paper.title)}</h1>
          <p class="muted">${dotted(paper.summary, printed, withNotes && 'With private notes')}</p>
        </header>
        ${paper.body(withNotes)}
      </body>
    </html>`;
  return { title, html: String(page) };
}
