import type {SmallCopy} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDevice} from '../../contexts/DeviceContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {smallCopyOf} from '../../core/outbox/storage/imageIds';

/** A data URL is the one kind of address that `<Image>` takes on a phone and in a browser alike. */
function toDataUrl(image: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(image);
  });
}

/** `best` may be either of the others, so it is cached apart from both. */
export type Copy = 'small' | 'full' | 'best';

/** `smallCopies` is a record's, and is undefined until its history has loaded. */
export function largestCopy(
  key: string,
  smallCopies: readonly SmallCopy[] | undefined,
): Copy {
  if (!smallCopies) return 'best';
  return smallCopies.some(small => small.key === key) ? 'small' : 'full';
}

/** An address for a photo or signature on the server. Its thumbnail is the placeholder for a larger copy. */
export function useMediaUri(key: string, copy: Copy): UseQueryResult<string> {
  const {api, cache} = useWorkspace();
  const stored = [...keys.media, 'stored', key];
  return useQuery({
    queryKey: [...stored, copy],
    queryFn: () =>
      api.getImage(key, copy === 'small' ? copy : undefined).then(toDataUrl),
    placeholderData: cache.queryClient.getQueryData<string>([
      ...stored,
      'small',
    ]),
    staleTime: Infinity,
    gcTime: 60_000,
  });
}

/** An address for an image of a draft or a queued report. Null when the file has gone. */
export function useFileUri(fileId: string): UseQueryResult<string | null> {
  const {files} = useDevice();
  return useQuery({
    queryKey: [...keys.media, 'device', fileId],
    queryFn: async () =>
      (await files.uri(fileId)) ?? files.uri(smallCopyOf(fileId)),
    gcTime: 0,
  });
}
