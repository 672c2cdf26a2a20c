import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {IconDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useUnits} from '../../../hooks/data/useOrganisation';
import {useTemplates} from '../../../hooks/data/useTemplates';

/** What an admin has left to do before anyone can report. */
export function SetUp(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {orgName} = useWorkspace().membership;
  const hasUnit = useUnits().data?.some(({archived}) => !archived);
  const formStep = useTemplates().data?.length ? 'publish' : 'form';
  const steps = [
    hasUnit
      ? ({step: 'people', icon: UserPlus, screen: 'Members'} as const)
      : ({step: 'unit', icon: Network, screen: 'Units'} as const),
    {step: formStep, icon: FilePlus, screen: 'Forms'} as const,
  ];
  return (
    <Card title={t('setUp.title', {name: orgName})}>
      {steps.map(({step, icon, screen}) => (
        <ListRow
          key={step}
          leading={<IconDisc as={icon} />}
          title={t(`setUp.${step}.title`)}
          detail={t(`setUp.${step}.hint`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
}
