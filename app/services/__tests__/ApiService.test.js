import { Directory, File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { buildPreferences } from '../../../test/builders';
import { installFakeServer } from '../../../test/fakeServer';
import { API_URL, createFakeServices } from '../../../test/fakeServices';
import { flushPromises } from '../../../test/time';
import { createApiService } from '../ApiService';
import { deviceFiles } from '../FileService';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

function createCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

describe("uploads through a phone's FormData and Expo's encoder", () => {
  const nodeGlobals = { FormData, Request };
  let api;
  let sentParts;

  beforeEach(async () => {
    global.FormData = installFormDataPatch(NativeFormData);
    global.Request = require('whatwg-fetch').Request;
    global.fetch = async (request) => {
      const { body } = await convertFormDataAsync(request._bodyInit, 'boundary');
      sentParts = Buffer.from(body)
        .toString()
        .split(/(?:\r\n)?--boundary(?:--)?\r\n/)
        .slice(1, -1);
      return Response.json({});
    };
    api = createApiService({ ...createFakeServices(), files: deviceFiles });
    await api.storeAccountToken('token');
  });

  afterEach(() => Object.assign(global, nodeGlobals));

  const matchFilePart = (name, content) =>
    expect.stringMatching(new RegExp(`name="${name}"; filename=".+"[^]*\r\n\r\n${content}$`));
  const matchField = (name, value) => expect.stringContaining(`name="${name}"\r\n\r\n${value}`);

  test('a scan sends its tiles in order as files, then its fields', async () => {
    await deviceFiles.storeImage(createCacheFile('top.jpg', 'top tile'), 'scan_0.jpg');
    await deviceFiles.storeImage(createCacheFile('bottom.jpg', 'bottom tile'), 'scan_1.jpg');

    await api.scanImages({
      images: [{ fileName: 'scan_0.jpg' }, { fileName: 'scan_1.jpg' }],
      mode: 'app',
      position: null,
      preferences: buildPreferences(),
    });

    expect(sentParts).toEqual([
      matchFilePart('image', 'top tile'),
      matchFilePart('image', 'bottom tile'),
      matchField('mode', 'app'),
      matchField('preferences', '{"diets":[],"allergens":[],"spiceLevel":3}'),
    ]);
  });

  test('a clip is sent as a file with its direction', async () => {
    await api.translateVoice(createCacheFile('clip.m4a', 'samples'), 'toUser');

    expect(sentParts).toEqual([
      matchFilePart('audio', 'samples'),
      matchField('direction', 'toUser'),
    ]);
  });
});

describe('deviceFiles', () => {
  test('a stored image moves from the cache to the document directory', async () => {
    const temporaryUri = createCacheFile('photo.jpg', 'pixels');

    await deviceFiles.storeImage(temporaryUri, 'moved.jpg');

    expect(new File(temporaryUri).exists).toBe(false);
    expect(new File(new Directory(Paths.document, 'scans'), 'moved.jpg').exists).toBe(true);
  });

  test('a deleted image is no longer listed, and can be deleted again', async () => {
    await deviceFiles.storeImage(createCacheFile('photo.jpg', 'pixels'), 'deleted.jpg');
    expect(await deviceFiles.listImageNames()).toContain('deleted.jpg');

    await deviceFiles.deleteImage('deleted.jpg');
    await deviceFiles.deleteImage('deleted.jpg');

    expect(await deviceFiles.listImageNames()).not.toContain('deleted.jpg');
  });
});

test('the live connection sends its token in the first message and not in the URL', async () => {
  const server = installFakeServer();
  const api = createApiService(createFakeServices());
  await api.storeAccountToken('secret');

  api.connectLive({ onChange() {}, onClose() {} });
  await flushPromises();

  expect(server.sockets).toMatchObject([
    { url: `${API_URL.replace('https', 'wss')}/sync/live`, sentMessages: [{ token: 'secret' }] },
  ]);
});
