export * from './errors';
export * from './projectDocument';
export * from './renderDocumentPdf';
export * from './shareFiles';
