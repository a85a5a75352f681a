import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FieldsContext = createContext<Set<InputRef> | null>(null);

/** The text fields of one screen or sheet, among which the return key moves. */
export function FieldOrder({ children }: PropsWithChildren) {
  const [fields] = useState(() => new Set<InputRef>());
  return <FieldsContext value={fields}>{children}</FieldsContext>;
}

const DOCUMENT_POSITION_FOLLOWING = 4;

const precedes = (one: TextInput, other: TextInput) =>
  one !== other && (one.compareDocumentPosition(other) & DOCUMENT_POSITION_FOLLOWING) !== 0;

/** Returns a function that focuses the next field, or closes the keyboard after the last. */
export function useAdvance(field: InputRef, editable: boolean) {
  const fields = useContext(FieldsContext);
  useEffect(() => {
    if (editable) fields?.add(field);
    return () => void fields?.delete(field);
  }, [fields, field, editable]);

  return function advance() {
    let next: TextInput | null = null;
    for (const { current: other } of fields ?? []) {
      if (other && field.current && precedes(field.current, other) && (!next || precedes(other, next)))
        next = other;
    }
    if (next) next.focus();
    else Keyboard.dismiss();
  };
}
