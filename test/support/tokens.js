// ID tokens that must be refused.

/** The Auth emulator's tokens are unsigned, so one can be aged by editing its claims. */
export function expired(idToken) {
  const [header, claims] = idToken.split('.');
  const { iat, ...rest } = JSON.parse(Buffer.from(claims, 'base64url'));
  const aged = JSON.stringify({ ...rest, iat: iat - 7200, exp: iat - 3600 });
  return `${header}.${Buffer.from(aged).toString('base64url')}.`;
}
