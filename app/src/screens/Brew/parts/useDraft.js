import { useState } from 'react';

/** A form's state, from `create` when the form opens. `patch` changes some of its fields. */
export function useDraft(create) {
  const [first] = useState(create);
  const [draft, setDraft] = useState(first);
  const entered = ({ lockedTo, ...fields }) => JSON.stringify(fields);
  return {
    draft,
    setDraft,
    patch: (changes) => setDraft((current) => ({ ...current, ...changes })),
    dirty: entered(draft) !== entered(first),
  };
}

/** The subject of a form stays as it was opened, even if it is deleted elsewhere meanwhile. */
export function useFirstFound(value) {
  const [found, setFound] = useState(value);
  if (!found && value) setFound(value);
  return found ?? value;
}
