const listeners = new Set();

/**
 * Keeps an uncaught error from ending the process, and with it the audio of
 * every instance. `errorUtils` is React Native's global `ErrorUtils`.
 */
export function installUncaughtErrorHandler(errorUtils) {
  const reportError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, false);
    if (isFatal) {
      listeners.forEach(listener => listener());
    }
  });
}

/** An error does not name its view, so every listener is called. Returns a function that ends the subscription. */
export function subscribeToUncaughtErrors(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
