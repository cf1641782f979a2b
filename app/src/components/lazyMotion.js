import { lazyComponent } from './lazyComponent';

/**
 * A component from `motion/`, where reanimated and gesture-handler live. This is the folder's only
 * `import()`: Metro moves code that two lazy chunks share into the start-up download.
 */
export const lazyMotion = (name, options) =>
  lazyComponent(async () => (await import('./motion'))[name], options);
