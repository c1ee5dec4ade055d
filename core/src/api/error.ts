import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  remainingAttempts: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
