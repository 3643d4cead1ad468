import type { ReactNativeBlobUtilStat } from 'react-native-blob-util';

/** react-native-blob-util's file system, in memory. */
export const disk = new Map<string, { data: string; writtenAt: number }>();

const under = (path: string) => [...disk].filter(([name]) => name.startsWith(`${path}/`));

export const fs = {
  dirs: { CacheDir: '/My Cache', DocumentDir: '/My Documents' },
  writeFile: jest.fn(async (path: string, data: string) => {
    disk.set(path, { data, writtenAt: Date.now() });
  }),
  readFile: async (path: string) => disk.get(path)!.data,
  exists: async (path: string) => disk.has(path) || under(path).length > 0,
  unlink: jest.fn(async (path: string) => {
    for (const name of [path, ...under(path).map(([inner]) => inner)]) disk.delete(name);
  }),
  async mv(from: string, to: string) {
    if (disk.has(to)) throw new Error('On iOS, the destination must not exist');
    disk.set(to, disk.get(from)!);
    return disk.delete(from);
  },
  lstat: async (path: string) =>
    under(path).map(([name, { data, writtenAt }]): ReactNativeBlobUtilStat => ({
      path: name,
      filename: name.slice(path.length + 1),
      type: 'file',
      size: data.length,
      lastModified: writtenAt,
    })),
};
