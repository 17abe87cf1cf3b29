/** The sentence for each reason that a trigger gives `refuse`. */
const SENTENCES: Record<string, string | undefined> = {
  project_has_published_call: 'This project has a published call. Close the call first.',
  project_archived: 'This project is archived. Restore it before publishing a call.',
  call_stays_draft: 'This call is still a draft, so there is nothing to close.',
  call_stays_published: 'A published call cannot become a draft again.',
  call_stays_closed: 'A closed call cannot be reopened.',
  call_published: 'This call is published. Close it first.',
  call_not_published: 'This call is not published yet.',
  call_closed: 'This call is closed.',
  invite_only: 'This call takes applications only from artists who were invited.',
  call_deleted: 'The call for this slot was deleted.',
  openings_full: 'Every opening is booked. Release someone, or add an opening.',
  stage_changed: 'Their stage has changed since you looked, so nothing was changed or sent.',
  openings_below_booked: 'More people are booked than that. Release someone first.',
  application_withdrawn: 'This application was withdrawn, so it cannot be changed.',
  application_not_new: 'An application cannot become new again.',
  invite_expired: 'This invite has expired.',
  invite_accepted: 'This invite was already accepted.',
  invite_declined: 'This invite was already declined.',
  invite_cancelled: 'This invite was already cancelled.',
  request_answered: 'This request was already answered.',
  request_declined: 'This request was already declined.',
  request_cancelled: 'This request was cancelled.',
  slot_done: 'This slot has already taken place.',
  slot_cancelled: 'This slot was cancelled.',
  slot_declined: 'This slot was declined. It needs a new time.',
  slot_to_come: 'It is too early to say. This slot is still to come.',
  slot_started: 'The time of this slot has passed.',
  recruiter_deleted: 'This recruiter has closed their account.',
};

export const sentenceFor = (reason: string) =>
  SENTENCES[reason] ?? 'This is not possible at the present stage.';
