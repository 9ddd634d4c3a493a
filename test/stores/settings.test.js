// A release build's settings.
import { test } from 'node:test';
import { expect } from 'expect';
import { readSettings } from '../../src/config/settings.js';

const GOOD = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'sledline',
  FIREBASE_APP_ID: '1:2:web:3',
  FIREBASE_AUTH_DOMAIN: 'sledline.example',
  FUNCTIONS_URL: 'https://functions.sledline.example',
  GOOGLE_WEB_CLIENT_ID: 'client',
  IOS_BUNDLE_ID: 'app.sledline',
  AI_PROVIDER_NAME: null,
  PRIVACY_POLICY_URL: null,
};

function readWith(variables) {
  for (const [name, value] of Object.entries({ ...GOOD, ...variables })) {
    if (value === null) delete process.env[`EXPO_PUBLIC_${name}`];
    else process.env[`EXPO_PUBLIC_${name}`] = value;
  }
  return readSettings();
}

test('pasted settings lose their spaces and trailing slash', () => {
  const { settings } = readWith({ FUNCTIONS_URL: ` ${GOOD.FUNCTIONS_URL}/\n` });
  expect(settings).toMatchObject({
    functionsUrl: GOOD.FUNCTIONS_URL,
    firebase: { projectId: 'sledline' },
  });
});

test('every missing setting is named', () => {
  expect(readWith({ FIREBASE_API_KEY: null, FUNCTIONS_URL: ' ' })).toEqual({
    problems: ['EXPO_PUBLIC_FIREBASE_API_KEY is missing.', 'EXPO_PUBLIC_FUNCTIONS_URL is missing.'],
  });
});

test('a build may name its AI provider and an HTTPS privacy policy', () => {
  const privacyPolicyUrl = 'https://sledline.example/legal?page=privacy#ai';
  const { settings } = readWith({
    AI_PROVIDER_NAME: ' Acme ',
    PRIVACY_POLICY_URL: privacyPolicyUrl,
  });
  expect(settings.disclosure).toEqual({ aiProvider: 'Acme', privacyPolicyUrl });
  expect(readWith({ PRIVACY_POLICY_URL: 'sledline.example/privacy' })).toEqual({
    problems: ['EXPO_PUBLIC_PRIVACY_POLICY_URL must be an https:// address.'],
  });
});

test('an address that is not HTTPS is refused, this machine’s included', () => {
  for (const url of [
    'http://sledline.example',
    'http://127.0.0.1:8403',
    'sledline.example',
    '//sledline.example',
    'https://',
    'http://a.example/https://b.example',
  ]) {
    expect(readWith({ FUNCTIONS_URL: url })).toEqual({
      problems: ['EXPO_PUBLIC_FUNCTIONS_URL must be an https:// address.'],
    });
  }
  expect(readWith({ FIREBASE_AUTH_DOMAIN: 'http://sledline.example' }).problems).toHaveLength(1);
});
