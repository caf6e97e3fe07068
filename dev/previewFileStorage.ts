import type { FileStorage } from '@/services/storage/fileStorage';

function openCache(): Promise<Cache> {
  return caches.open('releases');
}

async function readFile(name: string): Promise<Response> {
  const cache = await openCache();
  const response = await cache.match(`/${name}`);
  if (!response) throw new Error(`File "${name}" does not exist.`);
  return response;
}

/** Stands in for expo-file-system with the browser's Cache Storage, which survives a reload. */
export const previewFileStorage: FileStorage = {
  listNames: async () => {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  readBytes: async (name) => new Uint8Array(await (await readFile(name)).arrayBuffer()),
  readText: async (name) => (await readFile(name)).text(),
  writeBytes: async (name, bytes) => (await openCache()).put(`/${name}`, new Response(bytes)),
  deleteFile: async (name) => {
    await (await openCache()).delete(`/${name}`);
  },
};
