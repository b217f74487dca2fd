import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

export const readText = filePath => fs.readFileSync(filePath, 'utf8');

/** The libraries that Gradle and CocoaPods will link, by package name. */
export const readAutolinkedLibraries = () =>
  JSON.parse(execFileSync('npx', ['--no', 'react-native', 'config']))
    .dependencies;
