import {
  EXAMPLE_IDS,
  exampleForm,
  exampleRules,
  type ExampleId,
} from '@crewline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/dialogs/Dialog';
import {IconDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import {Text} from '../../../components/basics/Text';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {dotted} from '../../../lib/lists';

const ICONS: Record<ExampleId, LucideIcon> = {
  nearMiss: TriangleAlert,
  hazard: TrafficCone,
  injury: Bandage,
  preStart: ClipboardCheck,
  wellbeing: HeartPulse,
};

interface ExampleDialogProps {
  onChoose(id: ExampleId): void;
  onDismiss(): void;
}

export function ExampleDialog({
  onChoose,
  onDismiss,
}: ExampleDialogProps): ReactNode {
  const {t} = useTranslation('builder');
  const language = useLanguage();
  return (
    <Dialog title={t('list.fromExample')} onDismiss={onDismiss}>
      <Text tone="soft">{t('list.exampleHint')}</Text>
      {EXAMPLE_IDS.map(id => {
        const {name, fields} = exampleForm(id, language);
        return (
          <ListRow
            key={id}
            leading={<IconDisc as={ICONS[id]} />}
            title={name}
            detail={dotted(
              t('list.questions', {count: fields.length}),
              t('list.rules', {count: exampleRules(id, language).length}),
            )}
            onPress={() => {
              onDismiss();
              onChoose(id);
            }}
          />
        );
      })}
    </Dialog>
  );
}
