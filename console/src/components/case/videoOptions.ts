export const VIDEO_CLASSES =
  'aspect-video w-full rounded-xl bg-video object-contain';

/** Requests for video are written to the household's history, so nothing refetches them implicitly. */
export const VIDEO_QUERY_OPTIONS = { staleTime: 'static', gcTime: 0 } as const;
