const CHUNK_BYTES = 64 * 1024;

/** React Native's Blob has no `arrayBuffer` method. */
function readArrayBuffer(blob: Blob): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as ArrayBuffer);
    reader.onerror = () => reject(new Error('Reading a blob failed.', { cause: reader.error }));
    reader.readAsArrayBuffer(blob);
  });
}

/**
 * Reads `blob` in chunks. React Native passes binary data as base64 and decodes it in JavaScript,
 * so reading a map pack at once would block rendering for several hundred milliseconds.
 */
export async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(blob.size);
  for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
    const chunk = await readArrayBuffer(blob.slice(offset, offset + CHUNK_BYTES));
    bytes.set(new Uint8Array(chunk), offset);
  }
  return bytes;
}
