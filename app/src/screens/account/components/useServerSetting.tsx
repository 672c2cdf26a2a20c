import Server from 'lucide-react-native/icons/server';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useDevice} from '../../../contexts/DeviceContext';
import {useServerUrl} from '../../../hooks/data/useAccount';
import {serverName} from '../../../lib/inviteLinks';
import {ServerDialog} from './ServerDialog';

export interface ServerSetting {
  /** Nothing in a browser, which has only one server. */
  setting: ReactNode;
  /** Takes the step, after asking for the address if there is none. */
  withServer(step: () => void): void;
}

export function useServerSetting(): ServerSetting {
  const {t} = useTranslation('account');
  const {fixedServerUrl} = useDevice();
  const url = useServerUrl();
  const [asking, setAsking] = useState<{step?(): void}>();

  return {
    withServer: step => (url ? step() : setAsking({step})),
    setting: fixedServerUrl === null && (
      <>
        <Touchable
          className="min-h-12 flex-row items-center justify-center gap-2"
          onPress={() => setAsking({})}>
          <Icon as={Server} size={16} />
          <Text variant="detail" className="shrink">
            {url
              ? t('server.current', {server: serverName(url)})
              : t('server.unset')}
          </Text>
        </Touchable>
        {asking && (
          <ServerDialog
            onSaved={asking.step}
            onClose={() => setAsking(undefined)}
          />
        )}
      </>
    ),
  };
}
