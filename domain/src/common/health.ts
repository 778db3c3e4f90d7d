import { z } from "zod";
import { endpoint } from "./endpoint";

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Whether the server and its database answer",
  reply: z.object({ status: z.literal("ok") }),
});
