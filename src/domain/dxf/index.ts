export * from './buildProjectDxf';
