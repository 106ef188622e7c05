export { createApiClient, REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from './createApiClient';
