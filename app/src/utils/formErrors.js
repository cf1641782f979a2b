/** Domain's `{field: message}` in the shape that a react-hook-form resolver gives. */
export const asFormErrors = (problems) =>
  Object.fromEntries(
    Object.entries(problems ?? {}).map(([name, message]) => [name, { type: 'rule', message }]),
  );
