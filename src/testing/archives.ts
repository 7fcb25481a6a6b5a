import JSZip from 'jszip';
import Papa from 'papaparse';

/** Opens a ZIP, and rejects if the checksum of any file in it is wrong. */
export async function openArchive(chunks: Uint8Array[]) {
  const zip = await JSZip.loadAsync(Buffer.concat(chunks), { checkCRC32: true });
  const readBytes = (path: string) => zip.files[path].async('nodebuffer');
  const readText = async (path: string) => (await readBytes(path)).toString();
  return {
    paths: Object.keys(zip.files).sort(),
    readBytes,
    readText,
    readRows: async (path: string) =>
      Papa.parse<Record<string, string>>(await readText(path), {
        header: true,
        skipEmptyLines: true,
      }).data,
  };
}
