import { previewAbsence } from '@hourwell/api/absence';
import type { Application } from '@hourwell/domain/absence';
import { keepPreviousData } from '@tanstack/react-query';
import { useDebounced } from '../../data/useDebounced';
import { useRead } from '../../data/useRead';

const costedPart = ({ comment, acceptsUnpaid, ...rest }: Application) => rest;

/** What the server says of the form as it stands. The last answer stays, marked as not current, until the next comes. */
export function useLivePreview(application: Application | undefined) {
  const typed = JSON.stringify(application ? costedPart(application) : null);
  const asked = useDebounced(typed);
  const input = JSON.parse(asked);
  const { data, error, isPlaceholderData } = useRead(previewAbsence, input, {
    enabled: input !== null,
    offline: false,
    placeholderData: keepPreviousData,
  });

  if (!application) return { data: null, error: null, isCurrent: true };
  return { data: error ? null : data, error, isCurrent: asked === typed && !isPlaceholderData };
}

export type LivePreview = ReturnType<typeof useLivePreview>;
