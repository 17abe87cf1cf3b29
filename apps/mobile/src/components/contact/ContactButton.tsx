import { Button, type ButtonProps } from '@/components/ui/Button';
import { CONTACT_ACTIONS, useContact, type ContactRequest, type Recipient } from '@/stores/contact';

type Props = Pick<ContactRequest, 'action' | 'callId' | 'projectId'> &
  Pick<ButtonProps, 'variant' | 'size' | 'className'> & { artist: Recipient | null };

/** Opens a contact sheet for one artist. An artist who is gone gets no button. */
export function ContactButton({ artist, action, callId, projectId, ...look }: Props) {
  const contact = useContact();
  if (!artist) return null;
  const { label, icon } = CONTACT_ACTIONS[action];
  return (
    <Button
      {...{ label, icon }}
      spoken={`${label} ${artist.stageName}`}
      variant="secondary"
      {...look}
      onPress={() => contact({ action, artists: [artist], callId, projectId })}
    />
  );
}
