import alawmulaw from 'alawmulaw';

export const AUDIO_SAMPLE_RATE_HZ = 8000;

const CHIME_NOTES_HZ = [659, 523];
const NOTE_DURATION_SEC = 0.7;

function computeChimeSample(timeSec: number): number {
  const frequencyHz = CHIME_NOTES_HZ[Math.floor(timeSec / NOTE_DURATION_SEC)];
  if (!frequencyHz) {
    return 0;
  }
  const noteTimeSec = timeSec % NOTE_DURATION_SEC;
  const amplitude = 9000 * Math.exp(-5 * noteTimeSec);
  return amplitude * Math.sin(2 * Math.PI * frequencyHz * noteTimeSec);
}

/** Returns G.711 µ-law from `startSample` of a doorbell chime, which is followed by silence. */
export function synthesizeChime(
  startSample: number,
  sampleCount: number,
): Uint8Array {
  return alawmulaw.mulaw.encode(
    Int16Array.from({ length: sampleCount }, (_, index) =>
      computeChimeSample((startSample + index) / AUDIO_SAMPLE_RATE_HZ),
    ),
  );
}
