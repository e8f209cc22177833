import { z } from 'zod';

// Imported before any schema is built. The web's content security policy forbids the `new Function` that zod would try.
z.config({ jitless: true });
