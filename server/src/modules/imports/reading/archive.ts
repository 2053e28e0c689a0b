import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@waypost/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { FileError } from '../problems';

/** Deflate expands at most 1,032 times, so one slice overshoots the limit by 16 MB at most. */
const SLICE_BYTES = 16 * 1024;
const MAX_PART_COUNT = 1000;

/** Returns a workbook's XML parts by path. It counts inflated bytes, because an archive's declared sizes can be wrong. */
export function unzipXmlParts(content: Buffer): Map<string, string> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  let partCount = 0;
  const unzip = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) {
      return;
    }
    partCount++;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += SLICE_BYTES) {
    const end = offset + SLICE_BYTES;
    unzip.push(content.subarray(offset, end), end >= content.length);
    if (byteCount > MAX_IMPORT_BYTES || partCount > MAX_PART_COUNT) {
      throw new FileError('file_too_large', { limit: MAX_IMPORT_MEGABYTES });
    }
  }
  return new Map(
    [...chunksByPath].map(([path, chunks]) => [
      path,
      Buffer.concat(chunks).toString(),
    ]),
  );
}

export function zipXmlParts(parts: Map<string, string>): Buffer {
  const entries = [...parts].map(([path, xml]) => [path, Buffer.from(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}
