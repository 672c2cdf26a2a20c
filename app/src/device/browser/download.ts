import type {Filing} from '../ports';

const SAVING_MS = 60_000;

export const download: Filing['download'] = async ({
  url,
  headers,
  fileName,
}) => {
  const response = await fetch(url, {headers});
  const {status} = response;
  if (!response.ok) return {status, body: await response.text()};

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), SAVING_MS);
  return {status, body: ''};
};
