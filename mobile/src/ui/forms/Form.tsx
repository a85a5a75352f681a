import { createContext, type PropsWithChildren } from 'react';
import { Stack } from '../layout/Stack';

type ErrorText = (message: string, field: string) => string;

const asWritten: ErrorText = (message) => message;

export const ErrorTextContext = createContext(asWritten);

interface FormProps {
  /** Turns a schema's message into a sentence, for schemas whose messages are keys. */
  errorText?: ErrorText;
}

export function Form({ errorText = asWritten, children }: PropsWithChildren<FormProps>) {
  return (
    <ErrorTextContext value={errorText}>
      <Stack gap="md">{children}</Stack>
    </ErrorTextContext>
  );
}
