import { deviceShelf } from './Shelf';

function storageOnAndroid11() {
  const values = new Map();
  return {
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      if (keys.length > 999) throw new Error('too many SQL variables');
      return Object.fromEntries(keys.map((key) => [key, values.get(key)]));
    },
  };
}

test.each([0, 999, 1000, 2500])('a shelf of %i values is read whole', async (length) => {
  const shelf = deviceShelf(storageOnAndroid11());
  const entries = Array.from({ length }, (_, index) => [`entry-${index}`, { index }]);
  await Promise.all(entries.map(([key, value]) => shelf.write(key, value)));
  expect(await shelf.readAll()).toEqual(Object.fromEntries(entries));
});
