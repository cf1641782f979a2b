let state;

/** Makes the navigator open on this state when it next mounts, in place of the link it was opened by. */
export function setStartState(next) {
  state = next;
}

export const startState = () => state;
