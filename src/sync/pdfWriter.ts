import type { FilePath, FileStore } from '../services/types';

/** Starts a PDF at `path` and appends its objects, numbered from 1. Object 1 is the catalog. */
export async function createPdfWriter(files: FileStore, path: FilePath) {
  const objectOffsets: number[] = [];
  let sizeBytes = 0;

  /** `text` must be ASCII, so that its length is its size in bytes. */
  async function appendText(text: string) {
    await files.appendText(path, text);
    sizeBytes += text.length;
  }

  function startObject(): string {
    objectOffsets.push(sizeBytes);
    return `${objectOffsets.length} 0 obj\n`;
  }

  await files.writeBytes(path, new Uint8Array());
  await appendText('%PDF-1.4\n');

  return {
    appendDictionary: (entries: string) =>
      appendText(`${startObject()}<< ${entries} >>\nendobj\n`),

    appendTextStream: (content: string) =>
      appendText(
        `${startObject()}<< /Length ${content.length} >>\nstream\n${content}\nendstream\nendobj\n`,
      ),

    async appendFileStream(entries: string, source: FilePath) {
      const length = await files.getSizeBytes(source);
      await appendText(
        `${startObject()}<< ${entries} /Length ${length} >>\nstream\n`,
      );
      await files.appendFile(source, path);
      sizeBytes += length;
      await appendText('\nendstream\nendobj\n');
    },

    /** Appends the cross-reference table and the trailer. Rejects if the file is incomplete. */
    async appendTrailer() {
      const entryCount = objectOffsets.length + 1;
      await appendText(
        [
          `xref\n0 ${entryCount}\n0000000000 65535 f `,
          ...objectOffsets.map(
            offset => `${String(offset).padStart(10, '0')} 00000 n `,
          ),
          `trailer\n<< /Size ${entryCount} /Root 1 0 R >>`,
          `startxref\n${sizeBytes}\n%%EOF\n`,
        ].join('\n'),
      );
      // On iOS, react-native-blob-util ignores write errors while it appends a file.
      const writtenBytes = await files.getSizeBytes(path);
      if (writtenBytes !== sizeBytes) {
        throw new Error(
          `PDF is incomplete: writtenBytes=${writtenBytes}, sizeBytes=${sizeBytes}`,
        );
      }
    },
  };
}
