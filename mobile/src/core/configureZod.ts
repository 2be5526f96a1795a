import { z } from "zod";

// Zod otherwise probes for eval, which the web app's content security policy forbids.
z.config({ jitless: true });
