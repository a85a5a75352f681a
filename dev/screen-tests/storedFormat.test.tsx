import { screen } from '@testing-library/react-native';
import { memoryDisk } from '../testing/memoryPhone';
import { renderApp } from './renderApp';

/** A phone's storage as format 1 has it. Every later release must open this as it stands. */
const FORMAT_1 = {
  'v1/device/holder': '"anna"',
  'v1/device/language': '"sv"',
  'v1/accounts/anna/drafts/punch/synced': '{"id":"a","type":"in","at":1772431200000}',
  'v1/accounts/anna/outbox/b':
    '{"id":"b","kind":"punch","position":1,"refusal":null,"payload":{"id":"b","type":"out","at":1772434800000,"stated":false,"lat":null,"lng":null}}',
};

test('a phone in format 1 opens with its language and its queued punch', async () => {
  const { storage } = memoryDisk();
  for (const [key, value] of Object.entries(FORMAT_1)) await storage.setItem(key, value);
  await renderApp({ services: { storage } });
  expect(await screen.findByText('Utstämplad 08:00')).toBeVisible();
  expect(screen.getByText('1 stämpling väntar på att skickas')).toBeVisible();
});
