export * from './avatar';
export * from './colors';
export * from './scales';
export * from './map';
