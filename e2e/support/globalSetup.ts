import { buildPreview } from './previewServer';

export const E2E_BUILD_NAME = 'e2e';

export default function buildPreviewOnce(): void {
  buildPreview(E2E_BUILD_NAME);
}
