export * from './documentHtml';
export * from './drawingPage';
export * from './fileName';
export * from './page';
export * from './projectDocument';
export * from './title';
export * from './total';
