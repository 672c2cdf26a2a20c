import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from './Avatar';
import {Card} from './Card';
import {Heading, Text} from './Text';

interface PersonCardProps {
  person: {name: string; email: string | undefined; phone: string | null};
  aside?: ReactNode;
}

export function PersonCard({
  person: {name, email, phone},
  aside,
}: PersonCardProps): ReactNode {
  const {t} = useTranslation('profile');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Heading>{name}</Heading>
          <Text selectable variant="detail" tone="soft">
            {email}
          </Text>
          <Text selectable variant="detail" tone="soft">
            {phone ?? t('noPhone')}
          </Text>
        </View>
        {aside}
      </View>
    </Card>
  );
}
