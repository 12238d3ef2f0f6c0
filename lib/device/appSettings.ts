import { z } from 'zod/v3';

/** The `extra` values of app.config.ts, named like the environment variables that set them. */
const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  FIREBASE_APP_ID: z.string().min(1),
  IOS_BUNDLE_IDENTIFIER: z.string().min(1),
  SENTRY_DSN: z.string().optional(),
});

export type AppSettings = z.infer<typeof settingsSchema>;

interface ParsedSettings {
  settings: AppSettings | undefined;
  missingKeys: string[];
}

export function parseAppSettings(extra: object = {}): ParsedSettings {
  const { data, error } = settingsSchema.safeParse(extra);
  return { settings: data, missingKeys: error?.issues.map((issue) => issue.path.join('.')) ?? [] };
}
