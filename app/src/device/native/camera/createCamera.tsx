import {
  createRef,
  useImperativeHandle,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import type {CameraLayout, LooseImage, Permissions, Photos} from '../../ports';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

type Capturer = Pick<Photos, 'capture'>;

interface Request {
  answer(image: LooseImage | null): void;
}

interface OpenCameraProps {
  layout: CameraLayout;
  permissions: Required<Permissions>;
  onDone(image: LooseImage | null): void;
}

function OpenCamera({layout, permissions, onDone}: OpenCameraProps): ReactNode {
  const {permission, inForeground} = useCameraAccess(permissions);
  return (
    <layout.Frame
      denied={permission === 'denied'}
      onOpenSettings={permissions.openSettings}
      onClose={() => onDone(null)}>
      {permission === 'granted' && (
        <Viewfinder layout={layout} isActive={inForeground} onPhoto={onDone} />
      )}
    </layout.Frame>
  );
}

/** The library's camera is a view, so `capture` asks the mounted host to show it. */
export function createCamera(
  permissions: Required<Permissions>,
): Capturer & {CameraHost: ComponentType<{layout: CameraLayout}>} {
  const host = createRef<Capturer>();

  function CameraHost({layout}: {layout: CameraLayout}): ReactNode {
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
        <OpenCamera
          layout={layout}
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
