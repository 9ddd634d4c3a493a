// A view as the bytes of a picture, at the screen's own resolution.

export async function capturePng(view) {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}
