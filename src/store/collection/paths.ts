import { getImageFileName } from '../../domain/collection';

export const COLLECTIONS_DIRECTORY = 'collections';
export const TEMPORARY_DIRECTORY = `${COLLECTIONS_DIRECTORY}/incoming`;

export function getVersionDirectory(version: number): string {
  return `${COLLECTIONS_DIRECTORY}/${version}`;
}

export function getRecordsPath(collectionDirectory: string): string {
  return `${collectionDirectory}/collection.json`;
}

export function getImageDirectory(collectionDirectory: string): string {
  return `${collectionDirectory}/images`;
}

export function getCollectionImagePath(version: number, imageUrl: string): string {
  return `${getImageDirectory(getVersionDirectory(version))}/${getImageFileName(imageUrl)}`;
}
