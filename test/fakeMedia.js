// Stand-ins for Expo's camera, picker, image and audio modules.
import { useEffect, useImperativeHandle, useState } from 'react';

const PHOTO_URI = 'file:///cache/photo.jpg';

/** What the phone answers. A permission is 'granted', 'denied' or 'undetermined'. */
export const media = {};

export function resetMedia() {
  Object.assign(media, {
    permissions: { camera: 'granted', microphone: 'granted' },
    permissionAnswer: 'granted',
    // Null stands for a file that cannot be decoded.
    imageSize: { width: 3000, height: 4000 },
  });
}
resetMedia();

async function getPermission(name) {
  const status = media.permissions[name];
  return { status, granted: status === 'granted' };
}

function requestPermission(name) {
  if (media.permissions[name] === 'undetermined') media.permissions[name] = media.permissionAnswer;
  return getPermission(name);
}

/** Return a recorder that, like Android's, refuses a second prepare without a stop. */
export function createFakeRecorder() {
  let clipCount = 0;
  const recorder = {
    uri: null,
    isPrepared: false,
    isRecording: false,
    prepareToRecordAsync: jest.fn(async () => {
      if (recorder.isPrepared) throw new Error('AudioRecorderAlreadyPreparedException');
      clipCount += 1;
      Object.assign(recorder, { isPrepared: true, uri: `file:///cache/clip${clipCount}.m4a` });
    }),
    record: () => {
      recorder.isRecording = recorder.isPrepared;
    },
    stop: async () => void Object.assign(recorder, { isPrepared: false, isRecording: false }),
    getStatus: () => ({ metering: -20, durationMillis: 0 }),
  };
  return recorder;
}

export const audioModule = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: () => useState(createFakeRecorder)[0],
  getRecordingPermissionsAsync: () => getPermission('microphone'),
  requestRecordingPermissionsAsync: () => requestPermission('microphone'),
};

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: PHOTO_URI }) }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}

export const cameraModule = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: () => getPermission('camera'),
    requestCameraPermissionsAsync: () => requestPermission('camera'),
  },
};

export const imagePickerModule = {
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: PHOTO_URI, exif: { GPSLatitude: 39.916345, GPSLongitude: 116.397155 } }],
  }),
  getPendingResultAsync: async () => null,
};

function createImageContext(size) {
  return {
    crop: ({ width, height }) => createImageContext({ width, height }),
    resize: ({ width }) =>
      createImageContext({ width, height: Math.round((size.height * width) / size.width) }),
    release() {},
    async renderAsync() {
      if (!size) throw new Error('Could not decode the image');
      const saveAsync = async ({ format }) => ({ ...size, uri: `file:///cache/tile.${format}` });
      return { ...size, saveAsync, release() {} };
    },
  };
}

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => createImageContext(media.imageSize) },
};
