import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Headshot';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useContactSheet, type OpenSheet, type Recipient } from '@/stores/contact';
import { namesOf } from './LeftOut';

const MAX_FACES = 4;

export function Recipients({ artists, detail }: { artists: Recipient[]; detail?: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-row pl-3">
        {artists.slice(0, MAX_FACES).map(({ id, stageName, photoUrl }) => (
          <Avatar
            key={id}
            name={stageName}
            url={photoUrl}
            className="-ml-3 border-2 border-sheet"
          />
        ))}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {namesOf(artists)}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface Props {
  request: OpenSheet;
  title: string;
  artists: Recipient[];
  /** Ends "Complete your business profile to …", for an action that needs a profile. */
  gate?: string;
  dirty: boolean;
  /** Warnings and refusals, pinned above the button. */
  notices: ReactNode;
  submit: { label: string; loading: boolean; onPress: () => void };
  children: ReactNode;
}

/** The frame that all contact forms share. */
export function ContactSheet(props: Props) {
  const { request, title, artists, gate, dirty, notices, submit, children } = props;
  const close = () => useContactSheet.getState().close(request);
  return (
    <Sheet
      title={title}
      dirty={dirty}
      onClose={close}
      footer={
        <>
          {gate && <ProfileGate to={gate} onLeave={close} />}
          {notices}
          <WriteButton needsProfile={gate !== undefined} {...submit} />
        </>
      }
    >
      <Recipients artists={artists} />
      {children}
    </Sheet>
  );
}
