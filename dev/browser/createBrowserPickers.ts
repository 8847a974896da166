import type { PickedFile, Pickers } from '@/services/pickers/Pickers';

function pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null,
      );
    };
    input.click();
  });
}

export function createBrowserPickers(): Pickers {
  return {
    pickPhoto: () => pickFile(['image/*']),
    takePhoto: () => pickFile(['image/*']),
    pickDocument: pickFile,
  };
}
