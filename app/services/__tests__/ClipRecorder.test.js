import { setAudioModeAsync } from 'expo-audio';

import { createFakeRecorder } from '../../../test/fakeMedia';
import { CLIP_TAIL_MS, RECORDING_OPTIONS, startClip } from '../ClipRecorder';

const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true };
const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

const onCaptureStart = jest.fn();
let recorder;

beforeEach(() => {
  recorder = createFakeRecorder();
});

async function holdClip(durationMs) {
  const clip = startClip(recorder, onCaptureStart);
  await jest.advanceTimersByTimeAsync(durationMs);
  return clip;
}

async function recordClip(durationMs) {
  const clip = await holdClip(durationMs);
  clip.release();
  await jest.advanceTimersByTimeAsync(CLIP_TAIL_MS);
  return clip.result;
}

test.each([
  [499, 'tooShort'],
  [500, 'recorded'],
])('a release after %i ms is %s, whatever the tail adds', async (durationMs, status) => {
  expect(await recordClip(durationMs)).toEqual({ status, uri: recorder.uri });
});

test('capture is reported only once the recorder runs', async () => {
  startClip(recorder, onCaptureStart);
  expect(onCaptureStart).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(0);

  expect(recorder.isRecording).toBe(true);
  expect(onCaptureStart).toHaveBeenCalledTimes(1);
});

test('recording goes on for the tail after the release', async () => {
  const clip = await holdClip(1000);

  clip.release();
  await jest.advanceTimersByTimeAsync(CLIP_TAIL_MS - 1);
  expect(recorder.isRecording).toBe(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(recorder.isRecording).toBe(false);
});

test('recording stops at 60 s, without a tail, and the clip is kept', async () => {
  const clip = await holdClip(59_999);
  expect(recorder.isRecording).toBe(true);

  await jest.advanceTimersByTimeAsync(1);

  expect(recorder.isRecording).toBe(false);
  expect((await clip.result).status).toBe('recorded');
});

test('a cancellation stops without a tail', async () => {
  const clip = await holdClip(1000);

  clip.cancel();

  expect((await clip.result).status).toBe('cancelled');
  expect(recorder.isRecording).toBe(false);
});

test.each([
  ['release', 'tooShort'],
  ['cancel', 'cancelled'],
])(
  'a %s before the prepare completes ends as %s with the microphone off',
  async (method, status) => {
    const clip = startClip(recorder, onCaptureStart);

    clip[method]();

    expect((await clip.result).status).toBe(status);
    expect(recorder.isRecording).toBe(false);
  },
);

test('a release before the prepare completes leaves the recorder usable', async () => {
  const clip = startClip(recorder, onCaptureStart);
  clip.release();
  await clip.result;

  expect((await recordClip(1000)).status).toBe('recorded');
});

test('each prepare gets the options, so that iOS creates a new file', async () => {
  await recordClip(1000);
  await recordClip(1000);

  expect(recorder.prepareToRecordAsync.mock.calls).toEqual([
    [RECORDING_OPTIONS],
    [RECORDING_OPTIONS],
  ]);
});

test('the audio mode is recording during a clip and playback after it', async () => {
  await recordClip(1000);

  expect(setAudioModeAsync.mock.calls).toEqual([[RECORDING_MODE], [PLAYBACK_MODE]]);
});

test('the playback mode returns after a failed prepare', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone is busy'));

  await expect(startClip(recorder, onCaptureStart).result).rejects.toThrow('busy');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('the bit rate keeps a 60 s clip under 300 kB', () => {
  expect((RECORDING_OPTIONS.bitRate / 8) * 60).toBeLessThan(300_000);
});
