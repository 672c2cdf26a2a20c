import {useIsFocused, useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {Icon, IconDisc} from '../../../components/basics/Icon';
import {useHeldPresence} from '../../../components/layout/TapGuard';
import {Heading, Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {useDevice} from '../../../contexts/DeviceContext';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useOutbox} from '../../../hooks/data/useOutbox';
import {useSubmissions} from '../../../hooks/data/useSubmissions';
import {useWatched} from '../../../hooks/data/useWatched';
import {outboxNews} from '../outboxNews';
import {OutboxButtons} from './OutboxButtons';

const LOOKS = {
  unreadable: {as: HardDrive, fill: 'critical'},
  stuck: {as: TriangleAlert, fill: 'critical'},
  waiting: {as: CloudOff, fill: 'high'},
  sending: {as: CloudUpload, fill: 'tint'},
  empty: {as: CloudCheck, fill: 'done'},
} as const;

/** It never shrinks, so the cards under it stay put while things are sent. */
function NewsCard(): ReactNode {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const received = useSubmissions({authorId: useSelf().id}).rows.map(
    ({id}) => id,
  );
  const onceLeft = useWatched(useDevice().background);
  const news = outboxNews(useOutbox(), received, onceLeft, t);
  const [minHeight, setMinHeight] = useState(0);

  return (
    <Card
      className="justify-center"
      style={{minHeight}}
      onLayout={({nativeEvent: {layout}}) =>
        setMinHeight(Math.max(minHeight, Math.floor(layout.height)))
      }>
      <Touchable
        className="grow flex-row items-center gap-2.5"
        onPress={() => navigation.navigate('Outbox')}>
        <IconDisc {...LOOKS[news.state]} />
        <View className="flex-1" aria-live="polite">
          <Heading>{news.title}</Heading>
          <Text variant="detail" tone="soft">
            {news.message}
          </Text>
        </View>
        <Icon as={ChevronRight} />
      </Touchable>
      {news.state !== 'empty' && <OutboxButtons news={news} />}
    </Card>
  );
}

/** Once it has been seen, it stays until Home is left, and says when all has gone. */
export function OutboxCard(): ReactNode {
  const {status, count, photoCount} = useOutbox();
  const {width} = useWindowDimensions();
  const focused = useIsFocused();
  const needed = status === 'failed' || count + photoCount > 0;
  const [seen, setSeen] = useState(false);
  const staying = focused && (seen || needed);
  if (seen !== staying) setSeen(staying);
  return (
    useHeldPresence(needed || staying) && (
      <NewsCard key={`${width} ${focused}`} />
    )
  );
}
