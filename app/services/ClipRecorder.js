import { RecordingPresets, setAudioModeAsync } from 'expo-audio';

export const MIN_CLIP_MS = 500;
export const MAX_CLIP_MS = 60_000;
// People release the button during their last syllable.
export const CLIP_TAIL_MS = 300;

const BIT_RATE = 32_000;

export const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  web: { ...RecordingPresets.HIGH_QUALITY.web, bitsPerSecond: BIT_RATE },
};

/** Route sound to the loudspeaker, also with the iOS silent switch on. */
export function enablePlaybackMode() {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

const waitFor = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

async function captureUntilReleased(recorder, hold, onCaptureStart) {
  recorder.record();
  const startTime = Date.now();
  onCaptureStart();
  const limitTimer = setTimeout(() => hold.end('limit'), MAX_CLIP_MS);
  const reason = await hold.ended;
  clearTimeout(limitTimer);
  const durationMs = Date.now() - startTime;
  if (reason === 'cancelled') return 'cancelled';
  if (durationMs < MIN_CLIP_MS) return 'tooShort';
  if (durationMs + CLIP_TAIL_MS <= MAX_CLIP_MS) await waitFor(CLIP_TAIL_MS);
  return 'recorded';
}

async function recordClip(recorder, hold, onCaptureStart) {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  try {
    // Without options, iOS reuses the previous file and overwrites a clip kept for a retry.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    try {
      // A hold that ended during the prepare resolves at once, so record() is followed by stop().
      return await captureUntilReleased(recorder, hold, onCaptureStart);
    } finally {
      // Android refuses the next prepare unless every prepare is followed by a stop.
      await recorder.stop();
    }
  } finally {
    await enablePlaybackMode();
  }
}

/**
 * Start recording one clip with an expo-audio `recorder`. Start no other until `result` settles.
 * `result` resolves with the file's uri and a status: 'recorded', 'tooShort' or 'cancelled'.
 */
export function startClip(recorder, onCaptureStart) {
  const hold = {};
  hold.ended = new Promise((resolve) => {
    hold.end = resolve;
  });
  return {
    release: () => hold.end('released'),
    cancel: () => hold.end('cancelled'),
    result: recordClip(recorder, hold, onCaptureStart).then((status) => ({
      status,
      uri: recorder.uri,
    })),
  };
}
