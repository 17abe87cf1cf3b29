import type { PipelineRow } from '@callboard/contract';
import { QueryState } from '@/components/ui/QueryState';
import { useAnswersSeen, useRequestsOf } from '@/hooks/useRequests';
import { Answers } from './Answers';
import { RequestCard } from './RequestCard';

/** On a candidate's page: all that they were asked for this role. */
export function CandidateRequests({ candidate }: { candidate: PipelineRow }) {
  const query = useRequestsOf(candidate);
  useAnswersSeen(query.data?.items);
  if (!query.data && !candidate.answeredRequests && !candidate.openRequests) return null;
  return (
    <QueryState query={query} skeleton={null}>
      {({ items }) => items.map((request) => <RequestCard key={request.id} request={request} />)}
    </QueryState>
  );
}

/** In the review: only what they answered. */
export function CandidateAnswers({ candidate }: { candidate: PipelineRow }) {
  const items = useRequestsOf(candidate, candidate.answeredRequests > 0).data?.items;
  useAnswersSeen(items);
  return items
    ?.filter(({ status }) => status === 'answered')
    .map((request) => <Answers key={request.id} request={request} />);
}
