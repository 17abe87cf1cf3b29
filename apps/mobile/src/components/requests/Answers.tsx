import type { ArtistRequest } from '@callboard/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { answerAt } from './request-text';

/** Each question with its answer, and the artist's note. */
export function Answers({ request }: { request: ArtistRequest }) {
  return (
    <>
      {request.questions.map(({ text }, at) => {
        const answer = answerAt(request, at);
        return (
          <View key={at}>
            <Text variant="caption">{text}</Text>
            {request.status === 'answered' && (
              <Text selectable className={answer?.className}>
                {answer?.text ?? '–'}
              </Text>
            )}
          </View>
        );
      })}
      {request.note ? <Text selectable>“{request.note}”</Text> : null}
    </>
  );
}
