// Redraws the app icons and launch screens from the theme's logo and colors.
import fs from 'node:fs';
import path from 'node:path';
import { createAndroidResources } from './icons/androidResources.js';
import { createIosAssets } from './icons/iosAssets.js';

const files = { ...createAndroidResources(), ...createIosAssets() };

for (const [filePath, content] of Object.entries(files)) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  console.log(filePath);
}
