import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDevice} from '../../contexts/DeviceContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';

/** A data URL is the one kind of address that `<Image>` takes on a phone and in a browser alike. */
function toDataUrl(image: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(image);
  });
}

/** An address for a photo or signature on the server. */
export function useMediaUri(key: string): UseQueryResult<string> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: [...keys.media, 'stored', key],
    queryFn: () => api.getImage(key).then(toDataUrl),
    staleTime: Infinity,
    gcTime: 60_000,
  });
}

/** An address for an image of a draft or a queued report. Null when the file has gone. */
export function useFileUri(fileId: string): UseQueryResult<string | null> {
  const {files} = useDevice();
  return useQuery({
    queryKey: [...keys.media, 'device', fileId],
    queryFn: () => files.uri(fileId),
    gcTime: 0,
  });
}
