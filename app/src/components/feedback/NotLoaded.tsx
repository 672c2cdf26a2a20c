import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {isRefusal, isUnreachable} from '../../api/http/apiError';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {useTheme} from '../../themes/ThemeProvider';
import {AccessDenied} from './AccessDenied';
import {Card} from '../layout/Card';
import {EmptyState} from './EmptyState';

interface Loadable {
  error: unknown;
  refetch(): unknown;
}

/** Stands in for data that is not here: loading, offline, denied or failed. Data that is here shows even beside an error. */
export function NotLoaded({queries}: {queries: Loadable[]}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const words = useErrorWords();
  const error = queries.find(query => query.error)?.error;
  const retry = {
    label: t('actions.retry'),
    onPress: () => queries.forEach(query => query.refetch()),
  };

  if (!error) {
    return (
      <Card className="py-12">
        <ActivityIndicator
          size="large"
          color={colors.action}
          aria-label={t('states.loading')}
        />
      </Card>
    );
  }
  if (isRefusal(error, 'access_denied')) return <AccessDenied />;
  if (isUnreachable(error) && error.status === null) {
    return (
      <EmptyState
        icon={CloudOff}
        fill="low"
        title={t('states.offlineTitle')}
        hint={t('states.offlineHint')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      fill="high"
      title={t('states.failedTitle')}
      hint={words.error(error)}
      action={retry}
    />
  );
}
