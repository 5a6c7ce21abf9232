import { z } from 'zod'

// Zod would compile each schema with `eval`, which the web app's security policy forbids.
z.config({ jitless: true })
