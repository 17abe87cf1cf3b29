import { isDeepStrictEqual } from 'node:util';
import type { Question, RequestAnswer } from '@callboard/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { artists, requests } from '../../db/schema';
import { ARTIST_APP } from '../../http/access';
import { conflict, invalid } from '../../http/errors';
import { sentenceFor } from '../../http/refusals';
import { holdsUploadsOf } from '../../media/access';
import { found } from '../../records';
import { lockOwnerOf } from '../artist-side/actions';

function readAnswers(questions: Question[], given: RequestAnswer['answers'] = []) {
  if (given.length !== questions.length) {
    throw invalid({ answers: `Give one answer for each question: ${questions.length} in all.` });
  }
  return given.map((value, at) => {
    const answer = typeof value === 'string' ? value : value ? 'yes' : 'no';
    if (questions[at].kind === 'text') return answer;
    if (!/^(yes|no)$/i.test(answer)) throw invalid({ [`answers.${at}`]: 'Answer yes or no.' });
    return answer.toLowerCase();
  });
}

async function readTakePaths(tx: Db, wantsTape: boolean, takes: RequestAnswer['takes'] = []) {
  const paths = [...new Set(takes.map(({ path }) => path))];
  if (wantsTape && paths.length === 0) throw invalid({ takes: 'Send at least one take.' });
  if (!(await holdsUploadsOf(tx, ARTIST_APP, 'reel', paths))) {
    throw invalid({ takes: 'Upload each take as a video first, and use the path you get.' });
  }
  return paths;
}

/** An answer is final. Sending the same one again changes nothing. */
export async function answerRequest(tx: Db, id: string, input: RequestAnswer) {
  await lockOwnerOf(tx, 'request', requests, id);
  const asked = found('request', await tx.select().from(requests).where(eq(requests.id, id)));
  const { status } = input;
  const tooLate = conflict(`request_${asked.status}`, sentenceFor(`request_${asked.status}`));
  if (asked.status !== 'sent' && asked.status !== status) throw tooLate;
  // Deleting the artist waits for this, and then removes what they sent.
  const sender = tx.select({ id: artists.id }).from(artists).where(eq(artists.id, asked.artistId));
  found('profile', await sender.for('key share'));

  const isAnswer = status === 'answered';
  const response = {
    status,
    answers: isAnswer ? readAnswers(asked.questions, input.answers) : [],
    takePaths: isAnswer ? await readTakePaths(tx, asked.wantsTape, input.takes) : [],
    note: input.note ?? '',
  };
  if (asked.status === 'sent') await tx.update(requests).set(response).where(eq(requests.id, id));
  else if (!isDeepStrictEqual(asked, { ...asked, ...response })) throw tooLate;
}
