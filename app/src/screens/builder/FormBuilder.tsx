import {
  EXAMPLE_IDS,
  exampleForm,
  exampleRules,
  isConfidentialExample,
  latestContent,
  type TemplateContent,
} from '@crewline/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {v4 as uuid} from 'uuid';
import {EmptyState} from '../../components/feedback/EmptyState';
import {UpdateNeeded} from '../../components/feedback/UpdateNeeded';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {useLanguage} from '../../hooks/words/useLanguage';
import {understandsForm} from '../../lib/understood';
import type {ScreenProps} from '../../navigation/routes';
import {UNIT_TO_CHOOSE} from './components/ConfidentialCard';
import {FormEditor} from './components/FormEditor';
import {useEditableForms} from './hooks/useEditableForms';
import {useFormCopy} from './hooks/useFormCopy';

const BLANK: TemplateContent = {
  name: '',
  description: '',
  unitIds: [],
  defaultPriority: 'low',
  fields: [],
};

export function FormBuilder({
  route,
  navigation,
}: ScreenProps<'FormBuilder'>): ReactNode {
  const {t} = useTranslation('builder');
  const language = useLanguage();
  const {known, queries} = useEditableForms();
  const [newId, setNewId] = useState(() => uuid());
  const {id, copyOf} = route.params;
  const {copy, awaited} = useFormCopy(copyOf, known);
  if (id === newId) setNewId(uuid());
  const form = known?.forms.find(other => other.id === id);
  // If it goes while it is open, what is on screen can still be saved as a new form.
  const [last, setLast] = useState(form);
  if (form && form !== last && understandsForm(form)) setLast(form);
  const gone = !form && last?.id === id ? last : undefined;
  const example = EXAMPLE_IDS.find(name => name === route.params.example);
  const start = useMemo(
    () => ({
      ...(example ? exampleForm(example, language) : BLANK),
      ...(example &&
        isConfidentialExample(example) && {sendToUnitId: UNIT_TO_CHOOSE}),
      alertRules: example ? exampleRules(example, language) : [],
      ...copy,
      ...(gone && latestContent(gone)),
      id: newId,
    }),
    [example, copy, gone, language, newId],
  );

  const canStart = id === 'new' && (!copyOf || copy);
  if (known && (form ? understandsForm(form) : gone || canStart)) {
    return (
      <GestureHandlerRootView>
        <FormEditor
          // A new form keeps its editor through its first save.
          key={id === 'new' ? newId : id}
          chart={known.chart}
          form={form}
          start={start}
          hasGone={gone !== undefined}
          isCopy={copy !== undefined}
          onCreated={() => navigation.replaceParams({id: newId})}
          onDuplicate={() =>
            navigation.replace('FormBuilder', {id: 'new', copyOf: id})
          }
          onFinished={() => {
            if (navigation.isFocused()) navigation.popTo('Forms');
          }}
        />
      </GestureHandlerRootView>
    );
  }
  return (
    <InnerScreen title={t('form.title')}>
      {form ? (
        <UpdateNeeded to="change" />
      ) : known && !awaited ? (
        <EmptyState
          icon={SearchX}
          title={t('form.missing')}
          hint={t('form.missingHint')}
        />
      ) : (
        <NotLoaded queries={awaited ? [awaited] : queries} />
      )}
    </InnerScreen>
  );
}
