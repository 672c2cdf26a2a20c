import type {LucideIcon} from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePhoneWords} from '../../hooks/words/usePhoneWords';
import {Avatar} from './Avatar';
import {Card} from '../layout/Card';
import {Icon} from '../basics/Icon';
import {Heading, Text} from '../basics/Text';

function ContactLine({
  icon,
  text,
}: {
  icon: LucideIcon;
  text: string | undefined;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon as={icon} tone="soft" size={18} />
      <Text selectable variant="detail" className="min-w-0 flex-1">
        {text}
      </Text>
    </View>
  );
}

interface PersonCardProps {
  person: {name: string; email: string | undefined; phone: string | null};
  aside?: ReactNode;
}

export function PersonCard({
  person: {name, email, phone},
  aside,
}: PersonCardProps): ReactNode {
  const {t} = useTranslation('profile');
  const phoneWords = usePhoneWords();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <Heading className="min-w-0 flex-1">{name}</Heading>
        {aside}
      </View>
      <ContactLine icon={Mail} text={email} />
      <ContactLine
        icon={Phone}
        text={phone ? phoneWords(phone) : t('noPhone')}
      />
    </Card>
  );
}
