import { getDeviceSetting } from '../deviceSettings.js';
import { getFileName } from './files.js';

const downloadFile = ({ uri }) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = getFileName(uri);
  link.click();
};

export const share = {
  shareFiles: async ({ files }) => {
    const result = getDeviceSetting('shareResult');
    if (result !== 'cancelled') {
      files.forEach(downloadFile);
    }
    return result;
  },
};
