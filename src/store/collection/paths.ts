export function getCollectionImagePath(version: number, imageUrl: string): string {
  return `collections/${version}/images/${imageUrl.slice(imageUrl.lastIndexOf('/') + 1)}`;
}
