export * from './Absence';
export * from './absenceRefusal';
export * from './application';
export * from './changes';
export * from './coverage';
export * from './settings';
