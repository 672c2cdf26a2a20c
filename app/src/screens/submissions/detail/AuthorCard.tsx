import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/people/Avatar';
import {IconButton} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {useOpenLink} from '../../../components/feedback/useOpenLink';
import type {ShownDetail} from '../../../core/shownRecord';
import {usePhoneWords} from '../../../hooks/words/usePhoneWords';
import {useIsNarrow} from '../../../themes/useIsNarrow';

export function AuthorCard({record}: {record: ShownDetail}): ReactNode {
  const {t} = useTranslation('submissions');
  const openLink = useOpenLink();
  const phoneWords = usePhoneWords();
  const isNarrow = useIsNarrow();
  const name = record.authorName;
  const {phone, email} = record.authorContact;
  return (
    <View className="rounded-2xl bg-card px-4 py-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View
          className={`max-w-full grow flex-row items-center gap-3 ${isNarrow ? 'basis-text-[8rem]' : 'basis-text-[11rem]'}`}>
          {!isNarrow && <Avatar name={name} />}
          <View className="flex-1">
            <Text>{name}</Text>
            <Text selectable variant="detail" tone="soft">
              {phone ? phoneWords(phone) : email}
            </Text>
          </View>
        </View>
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
      </View>
    </View>
  );
}
