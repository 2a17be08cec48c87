import * as Location from 'expo-location';

import { roundPosition } from '../models/position';

const POSITION_TIMEOUT_MS = 4000;

export const deviceLocation = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Return the rounded position, or null if none is available within POSITION_TIMEOUT_MS. */
  getPosition() {
    const position = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }).then(
      ({ coords }) => roundPosition(coords),
      () => null,
    );
    const timeout = new Promise((resolve) => setTimeout(resolve, POSITION_TIMEOUT_MS, null));
    return Promise.race([position, timeout]);
  },
};
