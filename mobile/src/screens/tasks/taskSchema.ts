import { z } from "zod";

export const MAX_PHOTO_COUNT = 5;

export const taskTextSchema = z.object({
  title: z.string().trim().min(1).max(120),
  description: z.string().trim().max(4000),
});
