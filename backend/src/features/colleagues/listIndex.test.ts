import { expect, test } from 'vitest';
import { nameSearch, placeInList, searchTerms } from './listIndex';

function finds(search, name) {
  const { term, matches } = nameSearch(search);
  return searchTerms(name).includes(term) && matches(name);
}

test.each(['', 'el', 'HAMMAR', 'rosenqvist-h', 'hammarlund, elin', ' e  r ', 'Élin'])(
  '“%s” finds Elin Rosenqvist-Hammarlund',
  (search) => {
    expect(finds(search, 'Elin Rosenqvist-Hammarlund')).toBe(true);
  },
);

test('accents and long words do not stand in the way', () => {
  expect(finds('ohman', 'Greta Öhman')).toBe(true);
  expect(finds('wolfeschlegelstein h', 'Hubert Wolfeschlegelstein')).toBe(true);
});

test('every word must begin a word of the name', () => {
  expect(finds('lin', 'Elin Dahl')).toBe(false);
  expect(finds('elin do', 'Elin Dahl')).toBe(false);
});

test('names sort by the alphabet, with the Nordic letters last', () => {
  const names = ['anna', 'Émile', 'Eva', 'Zara', 'Åsa', 'Ängla', 'Örjan'];
  const places = names.map((name) => placeInList({ name, status: 'at_work' }));
  expect([...places].sort()).toEqual(places);
});
