// Gradle and Xcode run this in the project's root, and build what it prints into the app.

import process from 'node:process';
import { readEnv } from '../env.config.js';

process.stdout.write(readEnv(process.cwd()).GOOGLE_MAPS_API_KEY);
