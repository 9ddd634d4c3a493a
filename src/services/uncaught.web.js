// Errors that nothing else caught, in a browser.

export function onUncaught(listener) {
  window.addEventListener('error', ({ error }) => listener(error));
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
