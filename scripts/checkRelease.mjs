// Gradle and Xcode run this in the project's root, to stop a release that could reach no API.

import process from 'node:process';
import { readEnv } from '../env.config.js';

const { API_URL } = readEnv(process.cwd());

if (!/^https:\/\/[^\s/]\S*$/.test(API_URL)) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  process.stderr.write(`error: A release needs an https API_URL in .env, not "${API_URL}".\n`);
  process.exitCode = 1;
}
