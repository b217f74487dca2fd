import { createFile } from './files.js';

/** Opens the browser's file chooser. Resolves with no files on cancel. */
export const chooseFiles = inputAttributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    Object.assign(input, { type: 'file', hidden: true, ...inputAttributes });
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const filePicker = {
  pickFile: async () => {
    const [file] = await chooseFiles();
    return file
      ? { ...createFile(file, file.name), name: file.name, size: file.size }
      : null;
  },
};
