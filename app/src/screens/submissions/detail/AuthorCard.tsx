import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {useOpenLink} from '../../../hooks/useOpenLink';
import type {ShownDetail} from '../../../lib/records/shownRecord';

export function AuthorCard({record}: {record: ShownDetail}): ReactNode {
  const {t} = useTranslation('submissions');
  const openLink = useOpenLink();
  const name = record.authorName;
  const {phone, email} = record.authorContact;
  return (
    <View className="rounded-2xl bg-card px-4 py-2.5">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={phone ?? email}
        badge={
          <View className="flex-row gap-2">
            {phone !== null && (
              <IconButton
                icon={Phone}
                fill="tint"
                label={t('author.call', {name})}
                onPress={() => openLink(`tel:${phone}`)}
              />
            )}
            {email !== '' && (
              <IconButton
                icon={Mail}
                fill="tint"
                label={t('author.email', {name})}
                onPress={() => openLink(`mailto:${email}`)}
              />
            )}
          </View>
        }
      />
    </View>
  );
}
