import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {IconDisc} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import type {Fill} from '../../../components/basics/fills';
import {Dialog} from '../../../components/dialogs/Dialog';
import {NotLoaded} from '../../../components/feedback/NotLoaded';
import {ListRow} from '../../../components/layout/ListRow';
import {useChannels, useChannelTest} from '../../../hooks/data/useDeliveries';
import {useErrorWords} from '../../../hooks/words/useErrorWords';

interface TestAlertDialogProps {
  onSent(): void;
  onClose(): void;
}

/** Tests the two channels that reach a closed app. One that works is enough. */
export function TestAlertDialog({
  onSent,
  onClose,
}: TestAlertDialogProps): ReactNode {
  const {t} = useTranslation(['home', 'deliveries', 'submissions', 'common']);
  const words = useErrorWords();
  const channels = useChannels();
  const rows = [
    {channel: 'email', icon: Mail, test: useChannelTest()},
    {channel: 'sms', icon: MessageSquareText, test: useChannelTest()},
  ] as const;
  const ready = rows.filter(row =>
    channels.data?.some(({channel, setUp}) => setUp && channel === row.channel),
  );
  const anySent = rows.some(({test}) => test.data?.sent);

  function send(): void {
    for (const {channel, test} of ready)
      test.mutate(channel, {onSuccess: ({sent}) => sent && onSent()});
  }

  function stateOf(row: (typeof rows)[number]): [Fill, string] {
    const {data: result, error} = row.test;
    if (!ready.includes(row)) return ['high', t('deliveries:notSetUp')];
    if (error) return ['high', words.error(error)];
    if (result?.sent) return ['done', t(`deliveries:testSent.${row.channel}`)];
    if (!result?.cause) return ['tint', t('setUp.test.untested')];
    const cause = t(`submissions:cause.${result.cause}`);
    return ['high', t('deliveries:testFailed', {cause})];
  }

  return (
    <Dialog
      title={t('setUp.test.title')}
      onDismiss={onClose}
      footer={
        <>
          <Button
            fill={anySent ? 'tint' : undefined}
            className="grow"
            label={t(anySent ? 'setUp.test.again' : 'setUp.test.send')}
            busy={rows.some(({test}) => test.isPending)}
            disabled={ready.length === 0}
            onPress={send}
          />
          {anySent && (
            <Button
              className="grow"
              label={t('common:actions.done')}
              onPress={onClose}
            />
          )}
        </>
      }>
      <Text tone="soft">{t('setUp.test.about')}</Text>
      {channels.data ? (
        rows.map(row => {
          const name = t(`common:channel.${row.channel}`);
          const [fill, detail] = stateOf(row);
          return (
            <View
              key={row.channel}
              role="group"
              aria-label={name}
              aria-live="polite">
              <ListRow
                leading={<IconDisc as={row.icon} fill={fill} />}
                title={name}
                detail={detail}
              />
            </View>
          );
        })
      ) : (
        <NotLoaded queries={[channels]} />
      )}
    </Dialog>
  );
}
