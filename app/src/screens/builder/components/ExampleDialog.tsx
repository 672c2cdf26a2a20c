import {
  EXAMPLE_IDS,
  exampleForm,
  exampleRules,
  type ExampleId,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/dialogs/Dialog';
import {FormIcon} from '../../../components/records/FormIcon';
import {ListRow} from '../../../components/layout/ListRow';
import {Text} from '../../../components/basics/Text';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {dotted} from '../../../lib/lists';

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
        const {name, icon, fields} = exampleForm(id, language);
        return (
          <ListRow
            key={id}
            leading={<FormIcon icon={icon} />}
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
