import {findingsOf, type Findings} from '@crewline/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Heading, Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {AnswerGrid, Answers, type AnswersProps} from './Answers';

/** With fewer checks than this that passed, nothing is worth folding away. */
const LEAST_TO_FOLD = 5;

function Folded({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation('checks');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        className="-my-2 min-h-12 flex-row items-center gap-3"
        onPress={() => setOpen(!open)}>
        <Text variant="label" tone="action" className="flex-1">
          {t(open ? 'showFlagged' : 'showAll')}
        </Text>
        <Icon as={open ? ChevronUp : ChevronDown} tone="action" />
      </Touchable>
      {open && children}
    </>
  );
}

/** A long checklist keeps only its first words in view, which say what was checked. Any other report keeps everything. */
function TheRest({
  findings: {checks, flagged, withFollowUps},
  ...all
}: AnswersProps & {findings: Findings}): ReactNode {
  const others = all.fields.filter(
    field => field.key in all.answers && !withFollowUps.includes(field),
  );
  if (checks - flagged >= LEAST_TO_FOLD) {
    const subject = others.find(
      ({type}) => type === 'text' || type === 'longText',
    );
    return (
      <>
        {subject && <AnswerGrid {...all} fields={[subject]} />}
        <Folded>
          <Answers {...all} only={all.fields.filter(one => one !== subject)} />
        </Folded>
      </>
    );
  }
  return (
    others.length > 0 && (
      <View className="border-t border-line pt-3">
        <Answers {...all} only={others} />
      </View>
    )
  );
}

/** A record's answers on screen, led by the flagged ones and their follow-ups. */
export function FlagsFirst(all: AnswersProps): ReactNode {
  const {t} = useTranslation('checks');
  const findings = findingsOf(all.fields, all.answers);
  if (!findings) return <Answers {...all} />;
  return (
    <>
      <Heading tone="error">
        {t('flaggedOf', {count: findings.flagged, total: findings.checks})}
      </Heading>
      <AnswerGrid {...all} fields={findings.withFollowUps} />
      <TheRest {...all} findings={findings} />
    </>
  );
}
