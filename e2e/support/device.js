// Chromium as a phone: a fake camera that sees the sample menu, and a fake microphone.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { SCAN_FIXTURES } = require('../../dev/fixtures');
const { createLaunchOptions } = require('./chromium');

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../.cache/media');
const VIDEO_PATH = path.join(MEDIA_DIRECTORY, 'camera.mjpeg');
const AUDIO_PATH = path.join(MEDIA_DIRECTORY, 'microphone.wav');

const SPOKEN_SENTENCE = 'Where is the train station?';
// The recorder starts some time after the microphone opens, so the clip begins with silence.
const LEADING_SILENCE_BYTES = 32_000;
const WAV_HEADER_BYTES = 44;

const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Shanghai',
  permissions: ['camera', 'microphone'],
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    `--use-file-for-fake-audio-capture=${AUDIO_PATH}%noloop`,
  ]),
};

function prependSilence(wav) {
  const header = Buffer.from(wav.subarray(0, WAV_HEADER_BYTES));
  const samples = Buffer.concat([
    Buffer.alloc(LEADING_SILENCE_BYTES),
    wav.subarray(WAV_HEADER_BYTES),
  ]);
  // The sizes of the RIFF chunk and of the data chunk.
  header.writeUInt32LE(samples.length + WAV_HEADER_BYTES - 8, 4);
  header.writeUInt32LE(samples.length, WAV_HEADER_BYTES - 4);
  return Buffer.concat([header, samples]);
}

function writeDeviceMedia() {
  fs.mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  // One JPEG image is a Motion JPEG stream of one frame.
  fs.copyFileSync(SCAN_FIXTURES.menu.imagePath, VIDEO_PATH);
  execFileSync('flite', ['-voice', 'slt', '-t', SPOKEN_SENTENCE, '-o', AUDIO_PATH]);
  fs.writeFileSync(AUDIO_PATH, prependSilence(fs.readFileSync(AUDIO_PATH)));
}

module.exports = { DEVICE_OPTIONS, SPOKEN_SENTENCE, writeDeviceMedia };
