import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { definedCollections } from '@hourwell/backend/database/Collection';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { currentStack, fromRoot, HOST, portOf, PROJECT_ID } from '../stack/Stack';
import { createOrganisation } from '../testing/createOrganisation';

const deployed = JSON.parse(readFileSync(fromRoot('firebase.json'), 'utf8'));
const rulesOf = (service) => readFileSync(fromRoot(deployed[service].rules), 'utf8');

let org, environment;
beforeAll(async () => {
  setLogLevel('silent');
  org = await createOrganisation();
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: portOf(currentStack().firestoreUrl), rules: rulesOf('firestore') },
  });
});
afterAll(() => environment.cleanup());

describe.each([
  ['someone signed out', null],
  ['a colleague', 'bo'],
  ['her manager, an admin', 'maria'],
  ['Anna herself', 'anna'],
])('going straight to Firestore, %s', (_, person) => {
  const firestore = () =>
    (person
      ? environment.authenticatedContext(`${org.id}:${person}`)
      : environment.unauthenticatedContext()
    ).firestore();

  test('can neither read Anna’s record nor change her role', async () => {
    const anna = doc(firestore(), `organisations/${org.id}/people/anna`);
    await assertFails(getDoc(anna));
    await assertFails(updateDoc(anna, { role: 'admin', managerOf: ['bo'] }));
    await assertFails(deleteDoc(anna));
    expect((await org.context('anna')).caller).toMatchObject({ role: 'employee', managerOf: [] });
  });

  test('can neither list nor write any collection', async () => {
    const db = firestore();
    const paths = [
      'organisations',
      ...definedCollections.map(({ name }) => `organisations/${org.id}/${name}`),
    ];
    expect(paths).toContain(`organisations/${org.id}/providers`);
    await Promise.all(paths.map((path) => assertFails(getDocs(collection(db, path)))));
    for (const path of paths) await assertFails(setDoc(doc(db, path, 'anna'), { userId: person }));
    await assertFails(getDocs(collectionGroup(db, 'people')));
  });
});

test('Anna’s record lies where these tests look for it', () =>
  environment.withSecurityRulesDisabled(async (unruled) => {
    expect((await getDoc(doc(unruled.firestore(), `organisations/${org.id}/people/anna`))).get('role')).toBe(
      'employee',
    );
  }));

// The stack has no Storage emulator, so these rules are read and not run.
test('the bucket’s rules allow nothing', () => {
  expect(rulesOf('storage')).toContain('service firebase.storage');
  expect(rulesOf('storage').match(/\ballow\b[^;]*/g)).toEqual(['allow read, write: if false']);
});

test('a file opens through its signed URL only, and only until that expires', async () => {
  const { files } = await org.context();
  await files.put('note.txt', Buffer.from('private'), 'text/plain');
  const url = await files.signedUrl('note.txt', 1);
  expect(await (await fetch(url)).text()).toBe('private');
  for (const refused of [
    url.replace(/\?.*/, ''),
    url.replace('expires=', 'expires=9'),
    await files.signedUrl('note.txt', -1),
  ])
    expect((await fetch(refused)).status).toBe(403);
});
