import type { ArtistCard, PipelineRow } from '@callboard/contract';
import { html } from 'hono/html';
import { stageName } from '@/components/stage/stages';
import { plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { factsOf, isolated, photoOf, verdictOf, type Paper } from './page';

const ACROSS = 4;

type Face = PipelineRow & { artist: ArtistCard };

export const facesAmong = (rows: PipelineRow[]) =>
  rows.filter((row): row is Face => row.artist !== null);

/** Faces under their roles, in the order given. `marksBackups` is for the cast board. */
export function facesPaper(
  rows: PipelineRow[],
  languageName: (code: string) => string,
  marksBackups = false,
): Paper {
  const faces = facesAmong(rows);
  const projects = new Set(faces.map(({ projectId }) => projectId));
  const roleOf = ({ callId, projectId }: Face) => callId ?? projectId;
  const roles = [...new Set(faces.map(roleOf))].map((role) =>
    faces.filter((face) => roleOf(face) === role),
  );

  const drawFace = (face: Face, withNotes: boolean) =>
    html`<div class="face">
      ${photoOf(face.artist)}
      <h3>${isolated(face.artist.stageName)}</h3>
      ${factsOf(face.artist)}
      <p class="muted">${face.artist.languages.map(languageName).join(', ')}</p>
      <p class="label">
        ${dotted(stageName(face.stage), (marksBackups || withNotes) && face.backup && 'Backup')}
      </p>
      ${withNotes && verdictOf(face)}
    </div>`;

  function drawRole(cast: Face[], withNotes: boolean) {
    const [{ callTitle, projectTitle }] = cast;
    const heading = dotted(callTitle ?? 'No role yet', projects.size > 1 && projectTitle);
    // The heading is part of the first line of faces, so that no page ends with it.
    return Array.from({ length: Math.ceil(cast.length / ACROSS) }, (_, line) => {
      const inLine = cast.slice(line * ACROSS, (line + 1) * ACROSS);
      return html`<div class="faces">
        ${line === 0 && html`<h2>${isolated(heading)}</h2>`}
        ${inLine.map((face) => drawFace(face, withNotes))}
      </div>`;
    });
  }

  return {
    kind: marksBackups ? 'Cast' : 'Faces',
    title: projects.size === 1 ? faces[0].projectTitle : 'Pipeline',
    summary: plural(faces.length, 'face'),
    body: (withNotes) => html`${roles.map((cast) => drawRole(cast, withNotes))}`,
  };
}
