import { chooseFiles } from './filePicker.js';
import { resizeBlob } from './images.js';

const toPhoto = file =>
  resizeBlob(file, {
    maxDimension: 1600,
    mimeType: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: 0.8,
  });

export const photos = {
  takePhoto: async () => {
    const [file] = await chooseFiles({
      accept: 'image/*',
      capture: 'environment',
    });
    return file ? toPhoto(file) : null;
  },
  pickPhotos: async ({ limit }) => {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    // Like some Android pickers, the browser's cannot enforce `limit`.
    return Promise.all(files.map(toPhoto));
  },
};
