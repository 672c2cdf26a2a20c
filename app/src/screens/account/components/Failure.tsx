import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isUnreachable} from '../../../api/http/apiError';
import {Banner} from '../../../components/feedback/Banner';
import {useAnnouncement} from '../../../hooks/ui/useAnnouncement';

interface FailureProps {
  failure: unknown;
  message: string | undefined;
  onRetry(): void;
}

/** Why a step failed, with a retry when the server was not reached. */
export function Failure({failure, message, onRetry}: FailureProps): ReactNode {
  const {t} = useTranslation();
  useAnnouncement(message);
  if (!message) return null;
  const unreachable = isUnreachable(failure);
  return (
    <View role="alert" aria-live="assertive">
      <Banner
        fill="high"
        icon={unreachable ? CloudOff : CircleAlert}
        message={message}
        action={
          unreachable
            ? {label: t('actions.retry'), onPress: onRetry}
            : undefined
        }
      />
    </View>
  );
}
