import { ApplicationDetail } from '@/components/applications/ApplicationDetail';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(ApplicationDetail);
