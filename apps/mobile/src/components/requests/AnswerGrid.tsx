import type { ArtistRequest, Question } from '@callboard/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { nameOf } from '@/components/ui/ArtistRow';
import { Card } from '@/components/ui/Card';
import { Headshot } from '@/components/ui/Headshot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/lib/cn';
import { plural } from '@/lib/format';
import { tones } from '@/theme';
import { answerAt, lookOf } from './request-text';

const WIDTHS = { tape: 72, yes_no: 120, text: 220 };

interface Column {
  title: string;
  kind: keyof typeof WIDTHS;
  cellOf: (request: ArtistRequest) => ReturnType<typeof answerAt>;
}

const TAPE: Column = {
  title: 'Tape',
  kind: 'tape',
  cellOf: ({ takes }) =>
    takes.length > 0
      ? { text: plural(takes.length, 'take'), className: 'font-semibold text-accent' }
      : undefined,
};

/** Wide enough for the question in three lines, but no wider than a phone. */
const widthOf = ({ kind, title }: Column) =>
  Math.min(Math.max(WIDTHS[kind], title.length * 3 + 32), 360);

const keyOf = ({ kind, text }: Question) => `${kind} ${text}`;

/** The same question asked at different times is one column. The latest asked come first. */
function columnsOf(requests: ArtistRequest[]): Column[] {
  const latestFirst = [...requests].sort((a, b) => b.sentAt.localeCompare(a.sentAt));
  const questions = latestFirst.flatMap((request) => request.questions);
  const distinct = new Map(questions.map((question) => [keyOf(question), question]));
  const hasTapes = requests.some(({ wantsTape, takes }) => wantsTape || takes.length > 0);
  return [
    ...(hasTapes ? [TAPE] : []),
    ...[...distinct].map(([key, { text, kind }]) => ({
      title: text,
      kind,
      cellOf(request: ArtistRequest) {
        const at = request.questions.findIndex((question) => keyOf(question) === key);
        return at < 0 ? { text: 'Not asked', className: 'text-muted' } : answerAt(request, at);
      },
    })),
  ];
}

const open = ({ id }: ArtistRequest) => router.push(`/requests/${id}`);

function Person({ request, height }: { request: ArtistRequest; height: string }) {
  const { artist } = request;
  const { label, tone } = lookOf(request);
  return (
    <Touchable
      label={`${nameOf(artist)}, ${label}`}
      className={cn(
        'flex-row items-center gap-2 border-t border-line px-2 md:gap-3 md:px-3',
        height,
      )}
      onPress={() => open(request)}
    >
      <Headshot
        name={artist?.stageName ?? ''}
        url={artist?.photoUrl}
        initialsSize={14}
        className="h-12 w-10 rounded-lg"
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {nameOf(artist)}
        </Text>
        <Text variant="caption" numberOfLines={1} className={cn('text-[12px]', tones[tone].text)}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** People by questions. The people stay in place while the questions scroll sideways. */
export function AnswerGrid({ requests }: { requests: ArtistRequest[] }) {
  const [height, scale] = useLargeText() ? ['h-28', 1.6] : ['h-[72px]', 1];
  const columns = columnsOf(requests).map((each) => ({ ...each, width: widthOf(each) * scale }));
  const [room, setRoom] = useState(Infinity);
  const overflows = columns.reduce((sum, { width }) => sum + width, 0) > room;
  return (
    <>
      {overflows && <Text variant="caption">Scroll sideways for more answers.</Text>}
      <Card role="group" aria-label="Answers" className="flex-row overflow-hidden p-0">
        <View className="w-[45%] border-r border-line md:w-60">
          <View className={cn('justify-end bg-white/5 p-2 md:px-3', height)}>
            <Text variant="label" className="text-muted">
              Artist
            </Text>
          </View>
          {requests.map((request) => (
            <Person key={request.id} request={request} height={height} />
          ))}
        </View>
        <ScrollView
          horizontal
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {columns.map(({ title, kind, width, cellOf }) => (
            <View key={kind + title} style={{ width, flexGrow: width }}>
              <View className={cn('justify-end bg-white/5 p-2 md:px-3', height)}>
                <Text variant="label" numberOfLines={3} className="text-muted">
                  {title}
                </Text>
              </View>
              {requests.map((request) => {
                const cell = cellOf(request);
                return (
                  <Touchable
                    key={request.id}
                    label={`${nameOf(request.artist)}: ${title} ${cell?.text ?? 'No answer'}`}
                    className={cn('justify-center border-t border-line px-2 md:px-3', height)}
                    onPress={() => open(request)}
                  >
                    <Text variant="caption" numberOfLines={3} className={cell?.className}>
                      {cell?.text ?? '–'}
                    </Text>
                  </Touchable>
                );
              })}
            </View>
          ))}
        </ScrollView>
      </Card>
    </>
  );
}
