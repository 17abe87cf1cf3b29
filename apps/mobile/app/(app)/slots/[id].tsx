import { SlotDetail } from '@/components/schedule/SlotDetail';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(SlotDetail);
