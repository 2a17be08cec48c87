import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { RECORDING_OPTIONS, startClip } from '../services/ClipRecorder';
import { hasAllowance } from '../stores/allowanceStore';
import { useDevicePermission } from './useDevicePermission';
import { useForegroundChange } from './useForegroundChange';
import { useMeteredCall } from './useMeteredCall';
import { useServices } from './useServices';

/** Record one clip per hold. `capturingDirection` is set only while audio is being captured. */
export function useHoldToSpeak({ onClip, onNotice }) {
  const { files, speech } = useServices();
  const { requireAllowance } = useMeteredCall();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { permission, askForPermission } = useDevicePermission({
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
  });
  const [capturingDirection, setCapturingDirection] = useState(null);
  const [wasPermissionRefused, setWasPermissionRefused] = useState(false);
  const clipRef = useRef(null);

  const cancelHold = () => clipRef.current?.cancel();
  useEffect(() => () => clipRef.current?.cancel(), []);
  // Android would pause the recording and resume it in the foreground.
  useForegroundChange({ onBackground: cancelHold });

  async function requestMicrophone() {
    const isGranted = await askForPermission();
    setWasPermissionRefused(!isGranted);
    if (isGranted) onNotice('holdToSpeak');
  }

  async function recordHold(direction) {
    onNotice(null);
    speech.stopSpeaking();
    clipRef.current = startClip(recorder, () => {
      setCapturingDirection(direction);
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    });
    const { status, uri } = await clipRef.current.result.catch(() => ({ status: 'failed' }));
    clipRef.current = null;
    setCapturingDirection(null);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    if (status === 'recorded') return onClip({ uri, direction });
    if (uri) files.deleteTemporaryFile(uri);
    if (status === 'tooShort') onNotice('holdToSpeak');
    if (status === 'failed') onNotice('microphoneFailed');
  }

  function startHold(direction) {
    if (clipRef.current) return;
    // The Paywall and the permission dialog interrupt the press, so neither starts a recording.
    if (!hasAllowance('voice')) requireAllowance('voice');
    else if (!permission?.granted) requestMicrophone();
    else recordHold(direction);
  }

  return {
    recorder,
    capturingDirection,
    startHold,
    releaseHold: () => clipRef.current?.release(),
    cancelHold,
    isPermissionExplained: wasPermissionRefused && !permission?.granted,
    dismissPermissionExplanation: () => setWasPermissionRefused(false),
  };
}
