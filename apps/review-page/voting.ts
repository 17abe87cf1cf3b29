import type { Rating } from '@callboard/contract';
import { ballotsOf, lastReviewer, rememberReviewer, type Ballot } from './ballots';
import { find, setText } from './dom';
import { askName } from './naming';
import { createOutbox } from './outbox';
import { sendVisit, type Failure } from './requests';

const TYPING_PAUSE_MS = 800;
const RECHECK_MS = 30_000;

const cardOf = (article: HTMLElement) => ({
  id: article.dataset.candidate ?? '',
  article,
  buttons: [...article.querySelectorAll('button')],
  comment: find<HTMLTextAreaElement>('textarea', article),
  state: find('.state', article),
});

function stateOf({ vote, comment, isSent }: Ballot, failure?: Failure) {
  if (!vote) return comment ? 'Choose Yes, Maybe or No to send this.' : '';
  if (isSent) return 'Saved';
  return failure ? 'Not sent yet' : 'Saving…';
}

export function startVoting() {
  let cards = [...document.querySelectorAll('article')].map(cardOf);
  let ballots = ballotsOf(lastReviewer());
  let trouble: Failure | undefined;

  const outbox = createOutbox((failure) => {
    const hasLeft = failure?.status === 404;
    trouble = hasLeft ? undefined : failure;
    if (hasLeft) void recheck();
    draw();
  });

  function draw() {
    let [voted, unsent] = [0, 0];
    for (const { id, buttons, state } of cards) {
      const ballot = ballots.get(id);
      const isUnsent = Boolean(ballot.vote) && !ballot.isSent;
      if (ballot.vote) voted++;
      if (isUnsent) unsent++;
      for (const button of buttons) {
        button.setAttribute('aria-pressed', String(button.value === ballot.vote));
      }
      setText(state, stateOf(ballot, trouble));
      state.classList.toggle('failed', isUnsent && Boolean(trouble));
    }
    find('#trouble').hidden = !trouble || unsent === 0;
    const lost = unsent === 1 ? '1 vote is' : `${unsent} votes are`;
    if (trouble) setText(find('#trouble span'), `${lost} not sent yet. ${trouble.message}`);
    if (!ballots.reviewer) return;
    setText(find('#progress'), `${voted} of ${cards.length} voted, as ${ballots.reviewer}`);
    find('#rename').hidden = false;
  }

  function restore() {
    for (const { id, comment } of cards) {
      const ballot = ballots.get(id);
      comment.value = ballot.comment;
      if (ballot.vote && !ballot.isSent) outbox.add(ballots, id);
    }
    draw();
  }

  async function changeReviewer() {
    const name = await askName();
    if (!name) return false;
    const [before, named] = [ballots, ballotsOf(name)];
    // Comments typed before there was any name are this reviewer's.
    for (const { id } of before.reviewer ? [] : cards) {
      const { comment } = before.get(id);
      if (comment) named.change(id, { comment });
    }
    rememberReviewer(name);
    ballots = named;
    restore();
    return true;
  }

  /** Says that the link was opened, and follows what has changed since the page was drawn. */
  async function recheck() {
    const { reply, failure } = await sendVisit();
    if (failure?.status === 404) location.reload();
    const gone = cards.filter(({ id }) => reply && !reply.candidateIds.includes(id));
    for (const { article } of gone) article.remove();
    cards = cards.filter((card) => !gone.includes(card));
    draw();
  }

  for (const { id, article, buttons, comment } of cards) {
    let typing: number | undefined;
    for (const button of buttons) {
      button.addEventListener('click', async () => {
        if (!ballots.reviewer && !(await changeReviewer())) return;
        ballots.change(id, { vote: button.value as Rating });
        outbox.add(ballots, id);
        draw();
      });
    }
    comment.addEventListener('input', () => {
      ballots.change(id, { comment: comment.value });
      clearTimeout(typing);
      typing = setTimeout(outbox.add, TYPING_PAUSE_MS, ballots, id);
      draw();
    });
    comment.addEventListener('change', () => outbox.add(ballots, id));
    find<HTMLFieldSetElement>('fieldset', article).disabled = false;
  }

  find('#rename').addEventListener('click', changeReviewer);
  find('#retry').addEventListener('click', outbox.flush);
  addEventListener('online', outbox.flush);
  document.addEventListener('visibilitychange', () => {
    // On the way out, this sends a comment that is still being typed.
    restore();
    if (!document.hidden) void recheck();
  });
  setInterval(() => document.hidden || recheck(), RECHECK_MS);
  restore();
  void recheck();
}
