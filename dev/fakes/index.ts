export { ADDED_SHADE, CHANGED_PRICE_PER_M2, type CollectionBundle } from './collectionVersions';
export { createFakeServices, type FakeServices } from './createFakeServices';
