import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/basics/Button';
import {IconDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {FieldError} from '../../../components/inputs/Labelled';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {useRefusedReports} from '../../../hooks/data/useRefusedReports';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {dotted} from '../../../lib/lists';

const SHOWN = 5;

export function RefusedReports(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const words = useErrorWords();
  const {dayAndTime} = useTimeWords();
  const {refused, dismiss} = useRefusedReports();
  const {mutate, isPending, error} = useMutation({mutationFn: dismiss});
  const {rows} = useHeldRows(refused);
  if (rows.length === 0) return null;

  return (
    <Card title={t('refused.title', {count: rows.length})}>
      <Text variant="detail" tone="soft">
        {t('refused.hint')}
      </Text>
      {rows
        .slice(0, SHOWN)
        .map(({id, memberId, memberName, templateName, refusedAt}) => (
          <View key={id} className="flex-row items-center gap-2">
            <ListRow
              className="flex-1"
              leading={<IconDisc as={UserX} fill="high" />}
              title={memberName}
              detail={dotted(
                templateName ?? t('refused.unknownForm'),
                dayAndTime(refusedAt),
              )}
              trailing={false}
              onPress={() => navigation.navigate('Member', {id: memberId})}
            />
            <IconButton
              icon={X}
              label={t('refused.dismiss', {name: memberName})}
              disabled={isPending}
              onPress={() => mutate(id)}
            />
          </View>
        ))}
      {rows.length > SHOWN && (
        <Text variant="detail" tone="soft">
          {t('refused.more', {total: rows.length - SHOWN})}
        </Text>
      )}
      {error && <FieldError message={words.error(error)} />}
    </Card>
  );
}
