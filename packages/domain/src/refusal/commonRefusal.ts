import { defineRefusals } from './Refusal';

/** What any call can be refused for. */
export const commonRefusal = defineRefusals('common', [
  'signed-out',
  'forbidden',
  'not-found',
  'invalid-input',
  'too-large',
  'too-many-requests',
]);
