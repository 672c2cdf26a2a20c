import type {Device} from '../ports';

export const shareText: Device['shareText'] = async text => {
  // Most desktop browsers have no share sheet.
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({text}).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
};
