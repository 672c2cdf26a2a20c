import {
  createRef,
  useImperativeHandle,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import type {LooseImage, Permissions, Photos} from '../../ports';
import {CameraScreen} from './CameraScreen';

type Capturer = Pick<Photos, 'capture'>;

interface Request {
  answer(image: LooseImage | null): void;
}

/** The library's camera is a view, so `capture` asks the mounted host to show it. */
export function createCamera(
  permissions: Required<Permissions>,
): Capturer & {CameraHost: ComponentType} {
  const host = createRef<Capturer>();

  function CameraHost(): ReactNode {
    const [request, setRequest] = useState<Request | null>(null);

    useImperativeHandle(
      host,
      () => ({capture: () => new Promise(answer => setRequest({answer}))}),
      [],
    );
    // Nobody is left waiting when the host goes, or when another request replaces theirs.
    useEffect(() => () => request?.answer(null), [request]);

    return (
      request && (
        <CameraScreen
          permissions={permissions}
          onDone={image => {
            request.answer(image);
            setRequest(null);
          }}
        />
      )
    );
  }

  return {
    CameraHost,
    async capture() {
      if (!host.current) throw new Error('CameraHost is not mounted');
      return host.current.capture();
    },
  };
}
