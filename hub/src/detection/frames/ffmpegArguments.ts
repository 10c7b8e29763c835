export const FRAME_INTERVAL_MS = 200;
export const MAX_FRAME_SIDE_PX = 1280;

/** Square pixels and even dimensions, within MAX_FRAME_SIDE_PX. */
const SCALE_FACTOR = `min(1,${MAX_FRAME_SIDE_PX}/max(iw*sar,ih))`;
const FRAME_FILTERS = [
  `fps=1000/${FRAME_INTERVAL_MS}`,
  `scale=w='2*ceil(round(iw*sar*${SCALE_FACTOR})/2)':h='2*ceil(round(ih*${SCALE_FACTOR})/2)':flags=bilinear:out_range=limited`,
  'format=yuv420p',
];

/**
 * Limits each timestamp step to 0–1 s. The fps filter would otherwise answer a camera's
 * clock jump by dropping or repeating frames for the length of the jump.
 */
const CONTINUOUS_TIME_FILTER =
  "setpts='if(isnan(PREV_INPTS),0,PREV_OUTPTS+clip(PTS-PREV_INPTS,0,1/TB))'";

function buildOutputArguments(filters: string[]): string[] {
  return ['-map', '0:v:0', '-vf', filters.join(','), '-f', 'yuv4mpegpipe'];
}

/** Each additional decoder thread delays the output by one frame. */
export const ANALYSIS_DECODER_ARGUMENTS = [
  '-filter_threads',
  '1',
  '-threads',
  '1',
];

export const ANALYSIS_OUTPUT_ARGUMENTS = buildOutputArguments([
  CONTINUOUS_TIME_FILTER,
  ...FRAME_FILTERS,
]);

export const FILE_OUTPUT_ARGUMENTS = buildOutputArguments(FRAME_FILTERS);
