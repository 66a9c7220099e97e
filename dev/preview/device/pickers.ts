import type { PickedFile, Pickers } from '../../../src/device/Pickers';

function chooseFiles(accept: string, limit: number): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: limit > 1, hidden: true });
  document.body.append(input);

  return new Promise(resolve => {
    function finish() {
      const chosen = Array.from(input.files ?? []).slice(0, limit);
      input.remove();
      resolve(chosen.map(file => ({ uri: URL.createObjectURL(file), name: file.name })));
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickers: Pickers = {
  takePhoto: () => chooseFiles('image/*', 1),
  pickPhotos: limit => chooseFiles('image/*,.heic', limit),
  pickDocument: () => chooseFiles('application/pdf,image/*,.heic', 1),
  pickFile: () => chooseFiles('', 1),
};
