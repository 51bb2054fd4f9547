/** Fails a release build whose environment is incomplete. Gradle and Xcode run it with their platform. */
const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];
/** The app appends paths to the address, so it cannot have a query, a fragment or whitespace. */
const API_URL_PATTERN = /^https:\/\/[^\s?#]+$/;

const [platform] = process.argv.slice(2);
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const errors = [];

if (!API_URL_PATTERN.test(apiUrl) || !URL.canParse(apiUrl)) {
  errors.push(
    `EXPO_PUBLIC_API_URL must be an address such as https://api.example.com; received "${apiUrl}".`,
  );
}
if (platform === 'android') {
  for (const name of ANDROID_SIGNING_VARIABLES) {
    if (!process.env[name]) {
      errors.push(`${name} must be set to sign a release build.`);
    }
  }
}

// Xcode lists lines that start with "error:" in its issue navigator.
errors.forEach(message => console.error(`error: ${message}`));
process.exitCode = errors.length > 0 ? 1 : 0;
