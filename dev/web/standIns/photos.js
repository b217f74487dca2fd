import { chooseFiles } from './filePicker.js';
import { resizeBlob } from './images.js';
import { requirePermission } from './permissions.js';

const toPhoto = file =>
  resizeBlob(file, {
    maxDimension: 1600,
    mimeType: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: 0.8,
  });

export const photos = {
  takePhoto: async () => {
    await requirePermission('camera');
    const [file] = await chooseFiles({
      accept: 'image/*',
      capture: 'environment',
    });
    return file ? toPhoto(file) : null;
  },
  pickPhotos: async ({ limit }) => {
    const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(toPhoto));
  },
};
