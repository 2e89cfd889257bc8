import {type Browser, chromium} from '@playwright/test';
import {execFileSync} from 'node:child_process';

/** Launches the browser at `CHROMIUM_PATH`, by default the `chromium` on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  return chromium.launch({executablePath, args: ['--font-render-hinting=none', '--disable-gpu']});
}
