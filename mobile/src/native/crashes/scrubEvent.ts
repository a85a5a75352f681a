import type { Event } from '@bugsnag/react-native';

const NAME = '[A-Za-z_$][A-Za-z_$.]{0,60}';

/** Messages that name only code: a refusal's code, a failed call, and the engine's and React's own. */
const HARMLESS_MESSAGES = [
  '[a-z-]{1,30}/[a-z-]{1,40}$',
  'The call failed: [a-z]+$',
  `Cannot (read|set) property '${NAME}' of (undefined|null)`,
  'Cannot convert (undefined|null) value to object',
  `Property '${NAME}' doesn't exist`,
  `${NAME} is not (a function|iterable)`,
  'Maximum (call stack size|update depth) exceeded',
  'Rendered (more|fewer) hooks',
  'Text strings must be rendered',
  'Element type is invalid',
].map((pattern) => new RegExp(`^${pattern}`));

const harmlessPart = (message: string) =>
  HARMLESS_MESSAGES.map((pattern) => pattern.exec(message)?.[0]).find(Boolean) ?? '[withheld]';

/** Leaves an error's class and stack. Any other text could quote a position, an amount or a token. */
export function scrubEvent(event: Event) {
  for (const error of event.errors) {
    const message = error.errorMessage;
    // Lines of a long message can be taken for stack frames.
    error.stacktrace = error.stacktrace.filter(({ file }) => !message.includes(file));
    error.errorMessage = harmlessPart(message);
  }
  const { metaData } = JSON.parse(
    JSON.stringify(event, (key, value) => (key === 'metaData' ? Object.keys(value) : value)),
  );
  for (const section of metaData as string[]) event.clearMetadata(section);
  event.breadcrumbs = [];
  event.request = {};
}
