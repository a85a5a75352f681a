export * from './palettes';
export * from './scales';
export * from './mark';
export * from './themes';
