export { createApiClient, REQUEST_TIMEOUT_MS } from './createApiClient';
