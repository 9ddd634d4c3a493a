// Errors that nothing else caught.

/** React Native's own handler may close the app, so it goes after the listener has finished. */
export function onUncaught(listener) {
  const { ErrorUtils } = globalThis;
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    listener(error).then(() => usual(error, isFatal)),
  );
}
