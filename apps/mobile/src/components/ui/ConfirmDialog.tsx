import { View } from 'react-native';
import { useQuestion } from '@/stores/confirm';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export function ConfirmDialog() {
  const question = useQuestion(({ current }) => current);
  if (!question) return null;
  const answer = (yes: boolean) => {
    useQuestion.setState({ current: null });
    question.answer(yes);
  };
  return (
    <Dialog
      placement="center"
      title={question.title}
      onClose={() => answer(false)}
      header={
        <Text variant="heading" className="px-6 pt-6">
          {question.title}
        </Text>
      }
      footer={
        <View className="flex-row flex-wrap gap-2 p-6">
          <Button
            label={question.cancel}
            variant="secondary"
            className="grow"
            onPress={() => answer(false)}
          />
          <Button
            label={question.action}
            variant={question.destructive ? 'danger' : 'primary'}
            className="grow"
            onPress={() => answer(true)}
          />
        </View>
      }
    >
      <Text className="px-6 pt-2 text-muted">{question.message}</Text>
    </Dialog>
  );
}
