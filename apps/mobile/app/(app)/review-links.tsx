import { deferred } from '@/components/deferred/deferred';

export default deferred((all) => all.ReviewLinksScreen);
