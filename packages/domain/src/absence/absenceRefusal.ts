import { defineRefusals } from '../refusal';

export const absenceRefusal = defineRefusals('absence', [
  'unknown-type',
  'ends-before-start',
  'too-long',
  'too-early',
  'too-late',
  'overlap',
  'already-sent',
  'already-decided',
  'not-changeable',
  'no-dates',
]);
