import { z } from 'zod/v3';

/** The signed-in identity. `userId` is the Firebase uid. */
export const memberSchema = z.object({
  userId: z.string().min(1),
  appleSub: z.string().min(1),
  email: z.string().nullable(),
});

export type Member = z.infer<typeof memberSchema>;
