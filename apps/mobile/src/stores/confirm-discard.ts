import { confirm } from './confirm';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
