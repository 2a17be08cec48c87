import { useNavigation } from '@react-navigation/native';
import * as ImagePicker from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';

import { readExifPosition } from '../models/position';
import { encodeUploadTiles } from '../services/ImageService';
import { createDraft } from '../stores/scanStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

/** Turn a new or picked photo into a draft and open its upload. `error` is a locale key suffix. */
export function usePhotoCapture(mode) {
  const navigation = useNavigation();
  const { files, location } = useServices();
  const isLocationShared = useSettingsStore((state) => state.isLocationShared);
  const { isRunning, runExclusive } = useExclusiveAction();
  const [error, setError] = useState(null);
  const sendsPosition = mode === 'landmark' && isLocationShared;

  async function openUpload({ uri, position }, signal) {
    const tiles = await encodeUploadTiles(uri).catch(() => null);
    if (!tiles) return setError('undecodable');
    const scanId = await createDraft(files, { tiles, mode, position }).catch(() => null);
    if (!scanId) return setError('storageFull');
    // The original is a cache copy that still has its EXIF data.
    files.deleteTemporaryFile(uri).catch(() => {});
    if (!signal.aborted) navigation.navigate('ScanUpload', { scanId, mode, isNewPhoto: true });
  }

  function submitPhoto(acquirePhoto) {
    return runExclusive(async (signal) => {
      setError(null);
      const photo = await acquirePhoto().catch(() => setError('captureFailed'));
      if (photo) await openUpload(photo, signal);
    });
  }

  function readPickerResult(result) {
    const asset = result?.assets?.[0];
    return (
      asset && { uri: asset.uri, position: sendsPosition ? readExifPosition(asset.exif) : null }
    );
  }

  // Android may destroy the activity while the picker is open and deliver its result later.
  const resumePickerResult = useEffectEvent(async () => {
    const photo = readPickerResult(await ImagePicker.getPendingResultAsync());
    if (photo) submitPhoto(async () => photo);
  });
  useEffect(() => {
    resumePickerResult();
  }, []);

  return {
    error,
    isBusy: isRunning,
    takePhoto: (camera) =>
      submitPhoto(async () => {
        const [{ uri }, position] = await Promise.all([
          camera.takePictureAsync({ shutterSound: false }),
          sendsPosition ? location.getPosition() : null,
        ]);
        return { uri, position };
      }),
    pickPhoto: () =>
      submitPhoto(async () =>
        readPickerResult(
          await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', exif: sendsPosition }),
        ),
      ),
  };
}
