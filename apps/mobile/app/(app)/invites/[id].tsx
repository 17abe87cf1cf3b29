import { InviteDetail } from '@/components/invites/InviteDetail';
import { recordRoute } from '@/components/workflow/record-route';

export default recordRoute(InviteDetail);
