import {useIsFocused, useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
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
import {useLiveState} from '../../../hooks/data/useLive';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useOutbox} from '../../../hooks/data/useOutbox';
import {useShownRecord} from '../../../hooks/data/useShownRecords';
import {useSubmissions} from '../../../hooks/data/useSubmissions';
import {useWatched} from '../../../hooks/data/useWatched';
import {useDiscreetName} from '../../../hooks/words/useDiscreetName';
import {useTimeWords} from '../../../hooks/words/useTimeWords';
import {useIsNarrow} from '../../../themes/useIsNarrow';
import {resultOf} from '../../submissions/history/messages';
import {arrivalNews, lastArrival} from '../arrivalNews';
import {outboxNews} from '../outboxNews';
import {CallLeader, OutboxButtons} from './OutboxButtons';

const LOOKS = {
  unreadable: {as: HardDrive, fill: 'critical'},
  stuck: {as: TriangleAlert, fill: 'critical'},
  waiting: {as: CloudOff, fill: 'high'},
  sending: {as: CloudUpload, fill: 'tint'},
  empty: {as: CloudCheck, fill: 'done'},
  arrived: {as: CloudCheck, fill: 'done'},
  alerting: {as: Bell, fill: 'tint'},
  reached: {as: BellRing, fill: 'done'},
  unreached: {as: BellOff, fill: 'critical'},
} as const;

interface HeadlineProps {
  state: keyof typeof LOOKS;
  title: string;
  lines: (string | false | undefined)[];
  onPress(): void;
}

function Headline({state, title, lines, onPress}: HeadlineProps): ReactNode {
  const isNarrow = useIsNarrow();
  const words = (
    <Text variant="detail" tone="soft">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
  return (
    <Touchable className="grow justify-center gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-2.5">
        <IconDisc {...LOOKS[state]} />
        <View className="flex-1">
          <Heading>{title}</Heading>
          {!isNarrow && words}
        </View>
        <Icon as={ChevronRight} />
      </View>
      {isNarrow && words}
    </Touchable>
  );
}

/** Who was reached about a report of mine. `photos` says what is still to go. */
function Arrival({id, photos}: {id: string; photos: string[]}): ReactNode {
  const {t} = useTranslation('home');
  const {t: tRecord} = useTranslation(['submissions', 'common']);
  const navigation = useNavigation();
  const offline = useLiveState() === 'offline';
  const {record} = useShownRecord(id);
  const nameOf = useDiscreetName();
  if (!record) return null;
  const discreet = {...record, templateName: nameOf(record)};
  const {detail, advice, ...news} = arrivalNews(discreet, t, message =>
    resultOf([message], tRecord),
  );
  const mayChange = news.state === 'alerting' || news.state === 'unreached';

  return (
    <>
      <Headline
        {...news}
        lines={[
          detail,
          advice,
          offline && mayChange && t('arrival.stale'),
          ...photos,
        ]}
        onPress={() => navigation.navigate('Submission', {id})}
      />
      {news.state === 'unreached' && (
        <View className="flex-row">
          <CallLeader unitId={record.originUnitId} />
        </View>
      )}
    </>
  );
}

/** It never shrinks, so the cards under it stay put while things are sent. */
function NewsCard({arrivedId}: {arrivedId?: string}): ReactNode {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const received = useSubmissions({authorId: useSelf().id}).rows.map(
    ({id}) => id,
  );
  const onceLeft = useWatched(useDevice().background);
  const outbox = useOutbox();
  const news = outboxNews(outbox, received, onceLeft, t);
  const isClear =
    outbox.count === 0 && news.state !== 'stuck' && news.state !== 'unreadable';
  const photos =
    outbox.photoCount > 0 ? [news.title, t(`common:onceLeft.${onceLeft}`)] : [];
  const [minHeight, setMinHeight] = useState(0);

  return (
    <Card
      className="justify-center"
      aria-live="polite"
      style={{minHeight}}
      onLayout={({nativeEvent: {layout}}) =>
        setMinHeight(Math.max(minHeight, Math.floor(layout.height)))
      }>
      {arrivedId && isClear ? (
        <Arrival id={arrivedId} photos={photos} />
      ) : (
        <>
          <Headline
            {...news}
            lines={[news.message]}
            onPress={() => navigation.navigate('Outbox')}
          />
          {news.state !== 'empty' && <OutboxButtons news={news} />}
        </>
      )}
    </Card>
  );
}

/** Once it has been seen, it stays until Home is left, and when all has gone it says who was reached. */
export function OutboxCard(): ReactNode {
  const {status, count, photoCount} = useOutbox();
  const {width} = useWindowDimensions();
  const focused = useIsFocused();
  const {rows} = useSubmissions({authorId: useSelf().id});
  const arrived = lastArrival(rows, useTimeWords().nowMs);
  const needed =
    status === 'failed' || count + photoCount > 0 || arrived !== undefined;
  const [seen, setSeen] = useState(false);
  const staying = focused && (seen || needed);
  if (seen !== staying) setSeen(staying);
  return (
    useHeldPresence(needed || staying) && (
      <NewsCard key={`${width} ${focused}`} arrivedId={arrived?.id} />
    )
  );
}
