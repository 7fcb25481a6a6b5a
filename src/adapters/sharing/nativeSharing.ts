import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from './sharingAdapter';

function getOutgoingDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

export const nativeSharing: SharingAdapter = {
  createFile(name, mimeType) {
    const directory = new Directory(getOutgoingDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    file.create();
    return {
      name,
      getSizeBytes: () => file.size,
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      openShareSheet: () => shareAsync(file.uri, { mimeType, dialogTitle: name }),
      delete: () => {
        if (directory.exists) directory.delete();
      },
    };
  },

  async deleteFiles() {
    const directory = getOutgoingDirectory();
    if (directory.exists) directory.delete();
  },
};
