import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStorage } from './types';

/** The system may purge the cache directory, and figures must stay available offline. */
function openImageDirectory(): Directory {
  const directory = new Directory(Paths.document, 'images');
  directory.create({ idempotent: true });
  return directory;
}

export const fileImageStorage: ImageStorage = {
  listImageNames: async () =>
    openImageDirectory()
      .list()
      .map(({ name }) => name),

  async findImage(name) {
    const file = new File(openImageDirectory(), name);
    return file.exists ? { uri: file.uri, bytes: await file.bytes() } : null;
  },

  async saveImage(name, bytes) {
    // An interrupted write must not leave a partial image under its final name.
    const partialFile = new File(openImageDirectory(), `${name}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    partialFile.rename(name);
  },

  deleteImage: async (name) => new File(openImageDirectory(), name).delete(),
};
