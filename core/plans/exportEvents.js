import { z } from 'zod';

export const MAX_EXPORT_EVENTS = 100;

/** Exports made on the phone. `createdAt` is in epoch milliseconds. */
export const exportEventsSchema = z
  .array(
    z.strictObject({
      id: z.string().min(1).max(128),
      createdAt: z.int().nonnegative(),
    }),
  )
  .max(MAX_EXPORT_EVENTS);
