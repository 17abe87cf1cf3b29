import * as z from 'zod';

// Must run before any schema is built: the web app's content security policy forbids eval.
z.config({ jitless: true });
