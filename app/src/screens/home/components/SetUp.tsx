import {
  organisationChangeSchema,
  runsWholeOrganisation,
} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {IconDisc} from '../../../components/basics/Icon';
import {showToast} from '../../../components/feedback/Toasts';
import {FieldError} from '../../../components/inputs/Labelled';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useInvites} from '../../../hooks/data/useInvites';
import {useMembers} from '../../../hooks/data/useMembers';
import {
  useChangeSettings,
  useOrganisation,
  useOrgChart,
  useSelf,
  useUnits,
} from '../../../hooks/data/useOrganisation';
import {useFillableForms, useTemplates} from '../../../hooks/data/useTemplates';
import {useSave} from '../../../hooks/ui/useSave';
import {TestAlertDialog} from './TestAlertDialog';

const STEPS = {
  unit: {icon: Network, screen: 'Units'},
  form: {icon: FilePlus, screen: 'Forms'},
  publish: {icon: FilePlus, screen: 'Forms'},
  people: {icon: UserPlus, screen: 'Members'},
  test: {icon: BellRing, screen: null},
} as const;

/** Whether I run an organisation whose set-up nobody has ended. */
export function useIsSettingUp(): boolean {
  const settingUp = useOrganisation().data?.settingUp;
  const chart = useOrgChart();
  const self = useSelf();
  return Boolean(settingUp && chart && runsWholeOrganisation(chart, self));
}

/** A new organisation's first steps. Outside set-up, only what is missing before anyone can report. */
export function SetUp(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {orgName} = useWorkspace().membership;
  const isSettingUp = useIsSettingUp();
  const [testing, setTesting] = useState(false);
  const [tested, setTested] = useState(false);
  const end = useSave({
    schema: organisationChangeSchema,
    send: useChangeSettings(),
    onSaved: () => showToast(t('setUp.ended')),
  });

  const hasUnit = Boolean(useUnits().data?.some(({archived}) => !archived));
  const hasForm = Boolean(useFillableForms().forms?.length);
  const needsPublishing = Boolean(useTemplates().data?.length) && !hasForm;
  const people =
    (useMembers().data?.length ?? 1) + (useInvites().data?.length ?? 0);
  const essential = [
    {name: 'unit', done: hasUnit},
    {name: needsPublishing ? 'publish' : 'form', done: hasForm},
  ] as const;
  const steps = isSettingUp
    ? ([
        ...essential,
        {name: 'people', done: people > 1},
        {name: 'test', done: tested},
      ] as const)
    : essential.filter(({done}) => !done);
  const allDone = steps.every(({done}) => done);

  return (
    <Card
      title={
        isSettingUp ? t('setUp.title', {name: orgName}) : t('setUp.noForms')
      }>
      {steps.map(({name, done}) => {
        const {icon, screen} = STEPS[name];
        return (
          <ListRow
            key={name}
            leading={
              done ? (
                <IconDisc as={Check} fill="done" />
              ) : (
                <IconDisc as={icon} />
              )
            }
            title={t(`setUp.${name}.title`)}
            detail={t(done ? 'setUp.done' : `setUp.${name}.hint`)}
            onPress={() =>
              screen ? navigation.navigate(screen) : setTesting(true)
            }
          />
        );
      })}
      {isSettingUp && hasForm && (
        <Button
          fill={allDone ? undefined : 'tint'}
          shape="small"
          label={t(allDone ? 'setUp.finish' : 'setUp.skip')}
          busy={end.busy}
          onPress={() => end.submit({settingUp: false})}
        />
      )}
      <FieldError message={end.errorBeyond()} />
      {testing && (
        <TestAlertDialog
          onSent={() => setTested(true)}
          onClose={() => setTesting(false)}
        />
      )}
    </Card>
  );
}
