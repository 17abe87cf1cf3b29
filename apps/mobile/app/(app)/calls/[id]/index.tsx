import { CallDetail } from '@/components/calls/CallDetail';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(CallDetail);
