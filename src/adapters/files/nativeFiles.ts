import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from './filesAdapter';

/** The Expo modules use these names on both platforms. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Lets `fill` create a temporary file, then moves it to `path`. */
async function createAtomically(path: string, fill: (file: File) => unknown): Promise<void> {
  const temporaryFile = getFile(`${path}.part`);
  temporaryFile.parentDirectory.create({ idempotent: true });
  await fill(temporaryFile);
  await temporaryFile.move(getFile(path), { overwrite: true });
}

export const nativeFiles: FilesAdapter = {
  hasFile: async (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  readText: (path) => getFile(path).text(),
  getUri: async (path) => getFile(path).uri,
  writeFile: (path, content) => createAtomically(path, (file) => file.write(content)),

  async listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async computeChecksum(path) {
    const { size, md5 } = getFile(path);
    if (md5 === null) throw new Error(`cannot read the file at path ${path}`);
    return { sizeBytes: size, md5 };
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  uploadFile: (path, { url, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'background',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  downloadFile: (path, { url, headers, signal, onProgress }) =>
    createAtomically(path, (file) =>
      File.downloadFileAsync(url, file, {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
      }),
    ),
};
