import { Directory, File, Paths } from 'expo-file-system';

// The document directory can move when the app is updated, so records hold file names only.
const getImageDirectory = () => new Directory(Paths.document, 'scans');

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

export const deviceFiles = {
  getImageUri: (fileName) => new File(getImageDirectory(), fileName).uri,

  async storeImage(temporaryUri, fileName) {
    const directory = getImageDirectory();
    directory.create({ idempotent: true });
    await new File(temporaryUri).move(new File(directory, fileName));
  },

  async listImageNames() {
    const directory = getImageDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  deleteImage: async (fileName) => deleteIfPresent(new File(getImageDirectory(), fileName)),

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  // expo/fetch accepts a File as a multipart part and rejects React Native's { uri, name, type }.
  createUploadPart: async (uri) => new File(uri),
};
