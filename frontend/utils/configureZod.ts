import { z } from "zod";

// The web app's content policy forbids compiling code, and Hermes is slow at it.
z.config({ jitless: true });
