export * from './buildDrawing';
export * from './dimensionText';
export { buildEdgeSectionPicture } from './edgeSection';
export * from './exportGuard';
export * from './layout';
export * from './legend';
export type { SpecificationRow } from './specification';
export { getHeadingStyle, getLabelStyle, type DrawingPalette, type DrawingStyle } from './style';
export * from './views';
