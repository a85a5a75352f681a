import { applicationFormSchema } from './applicationFormSchema';

const read = (typed) =>
  applicationFormSchema.safeParse({
    id: 'a',
    typeId: 'flex',
    from: '2026-09-09',
    to: '2026-09-09',
    withTimes: true,
    fromTime: '',
    toTime: '',
    ...typed,
  });

test.each(['13', '13:00', '13.00', '1300', ' 1 pm '])('“%s” is one in the afternoon', (fromTime) => {
  expect(read({ fromTime }).data).toMatchObject({ fromTime: '13:00', toTime: null });
});

test.each([
  [{ fromTime: '20', toTime: '24' }, '2026-09-10'],
  [{ fromTime: '20', toTime: '00:00' }, '2026-09-10'],
  [{ to: '2026-09-11', toTime: '24:00' }, '2026-09-12'],
  [{ to: '2026-09-11', toTime: '00:00' }, '2026-09-11'],
])('%o ends at the midnight that begins %s', (typed, to) => {
  expect(read(typed).data).toMatchObject({ to, toTime: '00:00' });
});

test('times that are switched off do not count', () => {
  expect(read({ withTimes: false, fromTime: 'lunch' }).data).toMatchObject({ fromTime: null });
});

test.each([
  [{ fromTime: 'lunch' }, 'fromTime', 'errors.time'],
  [{ fromTime: '15', toTime: '13' }, 'toTime', 'errors.endTime'],
  [{ to: '2026-09-08' }, 'to', 'refusals.ends-before-start'],
])('%o is an error at %s', (typed, field, message) => {
  expect(read(typed).error.issues).toMatchObject([{ path: [field], message }]);
});
