const PRIVATE = [
  [/[^\s@"'<>]+@[^\s@"'<>]+\.\w+/g, '[email]'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]*/g, '[token]'],
  [/-?\d{1,3}\.\d{2,}/g, '[number]'],
  [/\?\S+=\S*/g, '?[query]'],
];

const scrub = (text = '') =>
  PRIVATE.reduce((rest, [pattern, mask]) => rest.replace(pattern, mask), text);

const frameOf = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename: filename?.split('?')[0],
  function: name,
  lineno,
  colno,
  in_app,
});

/** Keeps what a crash report needs, by allow-list, so tokens, emails and positions cannot ride along. */
export const withoutPrivateData = ({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  sdk,
  debug_meta,
  contexts,
  exception,
}) => ({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  sdk,
  debug_meta,
  contexts: { os: contexts?.os && { name: contexts.os.name, version: contexts.os.version } },
  exception: {
    values: exception?.values?.map(({ type, value, mechanism, stacktrace }) => ({
      type,
      value: scrub(value),
      mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      stacktrace: stacktrace && { frames: stacktrace.frames?.map(frameOf) },
    })),
  },
});
