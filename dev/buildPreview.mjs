/** Exports the preview as static files at the paths that Metro serves it from. */
import {execSync} from 'node:child_process';
import {cpSync, mkdirSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'build/preview';

mkdirSync(`${OUTPUT_DIRECTORY}/dev/preview`, {recursive: true});
cpSync('dev/preview/index.html', `${OUTPUT_DIRECTORY}/index.html`);
cpSync('src/assets/fonts', `${OUTPUT_DIRECTORY}/assets/src/assets/fonts`, {
  recursive: true,
});
execSync(
  'expo export:embed --platform web --dev false --minify false --reset-cache false ' +
    `--entry-file dev/preview/index.tsx --bundle-output ${OUTPUT_DIRECTORY}/dev/preview/index.bundle`,
  {
    stdio: 'inherit',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  },
);
