/**
 * Builds the production bundles, compiles them with Hermes and checks their content and size.
 * It also checks the compiled server, so `npm run build --prefix server` must precede it.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const SERVER_DIRECTORY = 'server/dist';
const MAX_BYTECODE_BYTES = 4_500_000;
const TOOLING_PATH_PATTERN = /^\/?(dev|server|test|e2e|bench|scripts)\//;
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native builds, Hermes does the minification.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    },
  );
  return bundlePath;
}

/** Uses the flags of a release build, which move debug information to a source map. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
    [
      ...['-O', '-w', '-emit-binary', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

function checkSourcePaths(artifactName, sourcePaths) {
  for (const sourcePath of sourcePaths) {
    if (TOOLING_PATH_PATTERN.test(sourcePath.replaceAll('\\', '/'))) {
      reportFailure(`${artifactName} contains ${sourcePath}.`);
    }
  }
}

function checkDemoLogins(filePath) {
  const {password, accounts} = readJson('server/dev/demoSalon/logins.json');
  const content = readFileSync(filePath, 'utf8');
  for (const value of [password, ...accounts.map(({email}) => email)]) {
    if (content.includes(value)) {
      reportFailure(`${filePath} contains the demo login value "${value}".`);
    }
  }
}

function checkPhoneBundle(platform) {
  const bundlePath = buildBundle(platform);
  const sourcePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    source.replace(process.cwd(), ''),
  );
  checkSourcePaths(bundlePath, sourcePaths);
  checkDemoLogins(bundlePath);

  const {size} = statSync(compileBytecode(bundlePath));
  console.log(`${platform}: ${size} bytes of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`);
  }
}

function checkServerBuild() {
  const filePaths = readdirSync(SERVER_DIRECTORY, {recursive: true}).filter(
    filePath => filePath.endsWith('.js'),
  );
  checkSourcePaths(SERVER_DIRECTORY, filePaths);
  for (const filePath of filePaths) {
    checkDemoLogins(path.join(SERVER_DIRECTORY, filePath));
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkServerBuild();
checkPhoneBundle('ios');
checkPhoneBundle('android');
