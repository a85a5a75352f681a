import { initials } from './initials';

test.each([
  ['Anna Maria Lindqvist', 'AL'],
  [' åsa  öhman ', 'ÅÖ'],
  ['A\u030Asa', 'Å'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('“%s” has the initials “%s”', (name, letters) => expect(initials(name)).toBe(letters));
