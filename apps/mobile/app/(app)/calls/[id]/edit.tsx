import { EditCall } from '@/components/calls/CallEditor';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(EditCall);
