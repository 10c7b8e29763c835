import { z } from 'zod';

const loopbackUrlSchema = z.url({
  protocol: /^http$/,
  hostname: /^(localhost|127(\.\d{1,3}){3})$/,
});

const browserConfigSchema = z.object({
  /** The initial value of the app's "Server" setting. */
  serverUrl: loopbackUrlSchema.optional(),
  /** Takes the place of the hub's hotspot address during pairing. */
  hotspotUrl: loopbackUrlSchema.optional(),
  /** The page draws notifications itself, so the browser's permission does not apply. */
  notificationPermission: z
    .enum(['granted', 'requestable', 'denied'])
    .optional(),
});
export type BrowserConfig = z.infer<typeof browserConfigSchema>;

/** The configuration is in the query string, so one build works with any server. */
export function createAppUrl(baseUrl: string, config: BrowserConfig): string {
  const definedEntries = Object.entries(config).filter(([, value]) => value);
  return `${baseUrl}/?${new URLSearchParams(definedEntries)}`;
}

export function parseBrowserConfig(queryString: string): BrowserConfig {
  return browserConfigSchema.parse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
}
