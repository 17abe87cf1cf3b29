// The test API as a process of its own, for runners that cannot load it. Prints its base URL.
import { startTestApi } from '../../apps/api/src/testing/test-api';

const api = await startTestApi({ PORT: process.env.PORT ?? '0' });
console.log(api.url);
process.once('SIGTERM', api.close);
