import { messageBody } from '@callboard/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { TextField } from '@/components/ui/TextField';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { setDraft, useChat } from '@/stores/chat';

const HEIGHT = { min: 46, max: 140 };

export function Composer({
  threadId,
  onSend,
}: {
  threadId: string;
  onSend: (body: string) => void;
}) {
  const draft = useChat(({ drafts }) => drafts[threadId] ?? '');
  const { split } = useBreakpoint();
  const blocked = useWriteBlock(true);
  // A browser's text area does not grow by itself.
  const [contentHeight, setContentHeight] = useState(0);
  const { data: body, error } = messageBody.safeParse(draft);
  const isBlank = draft.trim() === '';
  const send = () => {
    if (body === undefined) return;
    setDraft(threadId, '');
    setContentHeight(0);
    onSend(body);
  };
  // At a desk Enter sends, unless it makes a new line with Shift or confirms an input method's word.
  const sendOnEnter = (event: TextInputKeyPressEvent) => {
    const press: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (press.key !== 'Enter' || press.shiftKey || press.isComposing) return;
    event.preventDefault();
    (blocked ?? send)();
  };
  return (
    <>
      <ProfileGate to="send messages" />
      <View className="flex-row items-end gap-2">
        <TextField
          label="Message"
          hideLabel
          placeholder="Write a message"
          className="flex-1"
          multiline
          {...Platform.select({ web: { rows: 1 } })}
          style={{
            minHeight: Math.min(Math.max(HEIGHT.min, isBlank ? 0 : contentHeight), HEIGHT.max),
            maxHeight: HEIGHT.max,
          }}
          onContentSizeChange={Platform.select({
            web: ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height),
          })}
          error={isBlank ? undefined : error?.issues[0].message}
          onKeyPress={Platform.OS === 'web' && split ? sendOnEnter : undefined}
          value={draft}
          onChangeText={(text) => setDraft(threadId, text)}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send message"
          variant="primary"
          className="h-12 w-12"
          blocked={blocked}
          disabled={body === undefined}
          onPress={send}
        />
      </View>
    </>
  );
}
