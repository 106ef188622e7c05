import type { FileSystem } from '../services/types';

/** Returns the path of each entry of `directory`, which may be missing. */
export async function listPaths(files: FileSystem, directory: string): Promise<string[]> {
  const names = await files.listDirectory(directory);
  return names.map(name => `${directory}/${name}`);
}
