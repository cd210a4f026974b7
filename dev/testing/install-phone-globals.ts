import { AbortController, AbortSignal } from 'abort-controller';

// React Native's polyfill has no `throwIfAborted` and no `reason`, unlike Node's built-in classes.
Object.assign(globalThis, { AbortController, AbortSignal });
