import type {Download} from '../ports';

const SAVING_MS = 60_000;

export const download: Download = async ({url, headers, fileName}) => {
  const response = await fetch(url, {headers});
  if (!response.ok)
    return {status: response.status, body: await response.text()};

  const file = await response.blob();
  return {
    handOver() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file);
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), SAVING_MS);
      return Promise.resolve('saved');
    },
  };
};
