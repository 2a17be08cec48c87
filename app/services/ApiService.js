import { createHttpService } from './HttpService';

/** @typedef {import('./apiSchema').components['schemas']} Schemas */

export function createApiService({ apiUrl, secureStorage, files }) {
  const { sendRequest, sendAccountRequest, ...tokenOperations } = createHttpService({
    apiUrl,
    secureStorage,
  });

  async function createForm(fileField, uris, fields) {
    const form = new FormData();
    for (const uri of uris) {
      form.append(fileField, await files.createUploadPart(uri));
    }
    Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
    return form;
  }

  return {
    ...tokenOperations,

    /** @returns {Promise<Schemas['ScanResponse']>} */
    async scanImages({ images, mode, position, preferences }, signal) {
      const { diets, allergens, spiceLevel } = preferences;
      const body = await createForm(
        'image',
        images.map((image) => files.getImageUri(image.fileName)),
        { mode, preferences: JSON.stringify({ diets, allergens, spiceLevel }), ...position },
      );
      return sendRequest('post', '/scan', { body, signal });
    },

    /** @returns {Promise<Schemas['Translation']>} */
    translateText: (text, direction, signal) =>
      sendRequest('post', '/translate/text', { body: { text, direction }, signal }),

    /** @returns {Promise<Schemas['Translation']>} */
    async translateVoice(clipUri, direction, signal) {
      const body = await createForm('audio', [clipUri], { direction });
      return sendRequest('post', '/translate/voice', { body, signal });
    },

    requestSignInCode: (email) => sendRequest('post', '/auth/request', { body: { email } }),

    verifySignInCode: (email, code) =>
      sendRequest('post', '/auth/verify', { body: { email, code } }),

    revokeSession: (token) => sendAccountRequest('post', '/auth/sign-out', { token }),

    deleteAccount: () => sendAccountRequest('delete', '/account'),

    /**
     * `baseUpdatedAt` is the version from this device's last sync, or null if it has none.
     * @returns {Promise<Schemas['Preferences-Output']>}
     */
    syncPreferences: (preferences, baseUpdatedAt, signal) =>
      sendAccountRequest('put', '/sync/preferences', {
        body: preferences,
        params: { query: baseUpdatedAt ? { baseUpdatedAt } : { isFirstSync: true } },
        signal,
      }),

    /** @returns {Promise<{cards: Schemas['Card-Output'][]}>} */
    syncCards: (cards, signal) =>
      sendAccountRequest('put', '/sync/cards', { body: { cards }, signal }),

    /** `onChange` also runs on connection, because earlier notifications are not replayed. */
    connectLive({ onChange, onClose }) {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
      socket.onopen = async () => {
        socket.send(JSON.stringify({ token: await tokenOperations.getAccountToken() }));
        onChange();
      };
      socket.onmessage = onChange;
      socket.onclose = onClose;
      return { isOpen: () => socket.readyState === WebSocket.OPEN, close: () => socket.close() };
    },
  };
}
