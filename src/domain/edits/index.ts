export * from './applyProjectEdit';
export { getSinkAnchors } from './itemEdits';
export { areSinksCentered } from './sinkEdits';
export type { EditContext, ProjectEdit } from './types';
