import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { FileStorage } from '@/services/storage/fileStorage';

import { UpdateError } from './updateError';

export async function verifyChecksum(
  bytes: Uint8Array<ArrayBuffer>,
  expected: string,
): Promise<void> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  const actual = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  if (actual !== expected) {
    throw new UpdateError('checksumMismatch', `SHA-256 is ${actual}, expected ${expected}.`);
  }
}

export async function readVerifiedText(
  files: FileStorage,
  name: string,
  checksum: string,
): Promise<string> {
  // The second read decodes natively. Expo's TextDecoder would run on the JavaScript thread.
  const [bytes, text] = await Promise.all([files.readBytes(name), files.readText(name)]);
  await verifyChecksum(bytes, checksum);
  // Android keeps a byte order mark, which JSON.parse rejects and `trimStart` removes.
  return text.trimStart();
}

/** Ignores failures: a leftover file is harmless, and every launch repeats the clean-up. */
export async function deleteFiles(
  files: FileStorage,
  isObsolete: (name: string) => boolean,
): Promise<void> {
  const names = await files.listNames().catch((): string[] => []);
  await Promise.allSettled(names.filter(isObsolete).map((name) => files.deleteFile(name)));
}
