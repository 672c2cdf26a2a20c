import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {useCallback, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {UpdateNeeded} from '../../components/feedback/UpdateNeeded';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import type {RouteParams, ScreenProps} from '../../navigation/routes';
import {OpenDraft} from './components/OpenDraft';
import {useOpening} from './hooks/useOpening';

type OpeningProps = RouteParams['FillForm'] & {onDraft(id: string): void};

function Opening({templateId, draftId, onDraft}: OpeningProps): ReactNode {
  const {t} = useTranslation(['forms', 'common']);
  const navigation = useNavigation<ScreenProps<'FillForm'>['navigation']>();
  const {open, needsUpdate, awaited} = useOpening(templateId, draftId);

  if (open) return <OpenDraft open={open} onDraft={onDraft} />;
  return (
    <InnerScreen title={t('common:tabs.NewForm')}>
      {awaited ? (
        <NotLoaded queries={awaited} />
      ) : needsUpdate ? (
        <UpdateNeeded to="fill" />
      ) : (
        <EmptyState
          icon={FileX}
          title={t('unavailable.title')}
          hint={t('unavailable.hint')}
          action={{
            label: t('unavailable.action'),
            onPress: () => navigation.popTo('Tabs', {screen: 'NewForm'}),
          }}
        />
      )}
    </InnerScreen>
  );
}

/** A draft's id goes into the address, so that a reload returns to it. That must not reopen the form, and a link to another must. */
export function FillForm({
  route: {params},
  navigation,
}: ScreenProps<'FillForm'>): ReactNode {
  const keysByDraft = useRef(new Map<string | undefined, string>());
  const key =
    keysByDraft.current.get(params.draftId) ??
    `${params.templateId}/${params.draftId}`;
  const onDraft = useCallback(
    (draftId: string) => {
      keysByDraft.current.set(draftId, key);
      navigation.setParams({draftId});
    },
    [key, navigation],
  );
  return <Opening key={key} {...params} onDraft={onDraft} />;
}
