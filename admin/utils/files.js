/** Opens the browser's file chooser. Gives the File, or null if none was chosen. */
export const pickFile = (accept) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      onchange: () => resolve(input.files[0] ?? null),
      oncancel: () => resolve(null),
    });
    input.click();
  });

export async function readFile(file, maxMegabytes) {
  if (file.size > maxMegabytes * 2 ** 20)
    throw new Error(`That file is too large. The limit is ${maxMegabytes} MB.`);
  return file.arrayBuffer();
}

/** Hands text or a Blob to the browser as a download. */
export function saveFile(name, content) {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
