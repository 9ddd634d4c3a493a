// The public settings of a build, checked before anything is sent anywhere.
import * as v from 'valibot';

const MISSING = 'is missing';
const HOST = '[a-z0-9]([a-z0-9.-]*[a-z0-9])?(:\\d+)?';

const given = v.pipe(v.string(MISSING), v.trim(), v.nonEmpty(MISSING));
const optional = v.pipe(v.string(), v.trim());

const Variables = v.object({
  FIREBASE_API_KEY: given,
  FIREBASE_PROJECT_ID: given,
  FIREBASE_APP_ID: given,
  // Firebase puts https:// in front of it.
  FIREBASE_AUTH_DOMAIN: v.pipe(
    given,
    v.regex(new RegExp(`^${HOST}$`, 'i'), 'must be a host name, with no scheme or path'),
  ),
  FUNCTIONS_URL: v.pipe(
    given,
    v.regex(new RegExp(`^https://${HOST}(/[\\w./-]*)?$`, 'i'), 'must be an https:// address'),
    v.transform((url) => url.replace(/\/$/, '')),
  ),
  GOOGLE_WEB_CLIENT_ID: given,
  IOS_BUNDLE_ID: given,
  AI_PROVIDER_NAME: optional,
  PRIVACY_POLICY_URL: v.pipe(
    optional,
    v.regex(new RegExp(`^(https://${HOST}([/?#]\\S*)?)?$`, 'i'), 'must be an https:// address'),
  ),
});

// Expo fills in a variable only where its whole name is written out.
const buildVariables = () => ({
  FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  IOS_BUNDLE_ID: process.env.EXPO_PUBLIC_IOS_BUNDLE_ID,
  AI_PROVIDER_NAME: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? '',
  PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
});

/** Gives { settings }, or { problems } with a sentence for each variable that is missing or unsafe. */
export function readSettings() {
  const { issues, output } = v.safeParse(Variables, buildVariables(), { abortPipeEarly: true });
  if (issues) {
    return {
      problems: issues.map((issue) => `EXPO_PUBLIC_${v.getDotPath(issue)} ${issue.message}.`),
    };
  }
  return {
    settings: {
      firebase: {
        apiKey: output.FIREBASE_API_KEY,
        projectId: output.FIREBASE_PROJECT_ID,
        appId: output.FIREBASE_APP_ID,
        authDomain: output.FIREBASE_AUTH_DOMAIN,
      },
      functionsUrl: output.FUNCTIONS_URL,
      googleWebClientId: output.GOOGLE_WEB_CLIENT_ID,
      iosBundleId: output.IOS_BUNDLE_ID,
      disclosure: {
        aiProvider: output.AI_PROVIDER_NAME,
        privacyPolicyUrl: output.PRIVACY_POLICY_URL,
      },
    },
  };
}
