import { getDevSettings } from '../dev-settings';
import { createBlobUri } from './blob-uris';

/** Resolves with `{ uri, name }`, or with null on cancel. */
function chooseFile(attributes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise(resolve => {
    const finishChoice = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? { uri: createBlobUri(file), name: file.name } : null);
    };
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    input.click();
  });
}

export const camera = {
  requestPermission: async () => getDevSettings().camera === 'granted',
  takePhoto: async () =>
    (await chooseFile({ accept: 'image/*', capture: 'environment' }))?.uri ??
    null,
  // A file input's result does not survive a reload.
  getPendingPhoto: async () => null,
};

export const picker = {
  pickFile: () => chooseFile({ accept: 'application/pdf,image/*' }),
};
