import { Alert, Platform } from 'react-native';
import { create } from 'zustand';
import { onSessionEnd } from './session';

interface Question {
  title: string;
  message: string;
  /** The confirming button's label, such as "Delete project". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

/** The question that ConfirmDialog shows on the web, where `Alert` does nothing. */
export const useQuestion = create<{
  current: (Question & { cancel: string; answer: (yes: boolean) => void }) | null;
}>(() => ({ current: null }));

onSessionEnd(() => useQuestion.setState({ current: null }));

let asking = false;
onSessionEnd(() => (asking = false));

/** A second question while one is open, as from a double tap, is answered no. */
export async function confirm(question: Question) {
  if (asking) return false;
  asking = true;
  const answer = await ask(question);
  asking = false;
  return answer;
}

function ask({ cancel = 'Cancel', ...question }: Question) {
  return new Promise<boolean>((answer) => {
    if (Platform.OS === 'web')
      return useQuestion.setState({ current: { ...question, cancel, answer } });
    const style = question.destructive ? 'destructive' : 'default';
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancel, style: 'cancel', onPress: () => answer(false) },
        { text: question.action, style, onPress: () => answer(true) },
      ],
      { onDismiss: () => answer(false) },
    );
  });
}
