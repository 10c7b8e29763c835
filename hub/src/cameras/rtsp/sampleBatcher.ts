/** The size that go2rtc uses for Reolink's doorbells, in place of the usual 160. */
const PACKET_SAMPLE_COUNT = 1024;
const FLUSH_TIMEOUT_MS = 200;

interface SampleBatcher {
  writeSamples(samples: Int16Array): void;
  flushSamples(): void;
}

/** Regroups audio into packets of one size. A partial packet is sent when the audio pauses. */
export function createSampleBatcher(
  onPacket: (samples: Int16Array, timestamp: number) => void,
): SampleBatcher {
  const pendingSamples: number[] = [];
  let timestamp = 0;
  let flushTimer: NodeJS.Timeout | undefined;

  function flushSamples(): void {
    const samples = Int16Array.from(pendingSamples.splice(0));
    if (samples.length > 0) {
      onPacket(samples, timestamp);
      timestamp += samples.length;
    }
  }

  function writeSamples(samples: Int16Array): void {
    for (const sample of samples) {
      if (pendingSamples.push(sample) === PACKET_SAMPLE_COUNT) {
        flushSamples();
      }
    }
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushSamples, FLUSH_TIMEOUT_MS);
  }

  return { writeSamples, flushSamples };
}
