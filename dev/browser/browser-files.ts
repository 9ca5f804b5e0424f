export function createBlob(bytes: Uint8Array, type = ''): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

export async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

export async function fetchBytes(url: string, request?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  return readBytes(response);
}

export function getDemoPhotoUrl(photoName: string): string {
  return `/demo-photos/${photoName}.jpg`;
}

/** Opens the browser's file chooser. Cancellation gives an empty array. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export function downloadFile({ fileName, bytes }: { fileName: string; bytes: Uint8Array }): void {
  const href = URL.createObjectURL(createBlob(bytes));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
