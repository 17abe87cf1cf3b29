import { Conversation } from '@/components/messages/Conversation';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(Conversation);
