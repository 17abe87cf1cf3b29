import { deferred } from '@/components/deferred/deferred';
import { recordRoute } from '@/components/ui/record-route';

export default recordRoute(deferred((all) => all.RequestScreen));
