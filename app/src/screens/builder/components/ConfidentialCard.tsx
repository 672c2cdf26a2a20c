import {
  coveredUnits,
  formReaches,
  sendToProblem,
  type OrgChart,
} from '@crewline/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Banner} from '../../../components/feedback/Banner';
import {Labelled} from '../../../components/inputs/Labelled';
import {SelectField} from '../../../components/inputs/SelectField';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {Card} from '../../../components/layout/Card';
import {ReaderList} from '../../../components/people/ReaderList';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {unitChoices} from '../../../lib/units';
import type {FormEdits} from '../hooks/useFormEdits';

/** As `sendToUnitId` it fails every save, so a form that is meant to be confidential is never stored as an ordinary one. */
export const UNIT_TO_CHOOSE = '';

interface ConfidentialCardProps {
  chart: OrgChart;
  edits: FormEdits;
  /** Why the last save refused the unit. */
  refusal: string | undefined;
}

function Destination({
  chart,
  edits: {content, change},
  refusal,
}: ConfidentialCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const words = useErrorWords();
  const unit = chart.unit(content.sendToUnitId ?? UNIT_TO_CHOOSE);
  const units = coveredUnits(chart, useSelf(), ['admin']).filter(
    one => !one.archived || one === unit,
  );
  const problem = unit
    ? (words.problem(sendToProblem(chart, unit.id) ?? undefined) ?? refusal)
    : refusal && t('confidential.needsUnit');
  const isInTheChain =
    unit &&
    chart
      .subtree(unit.id)
      .slice(1)
      .some(({id}) => formReaches(chart, content.unitIds, id));

  return (
    <>
      <SelectField
        label={t('confidential.sendTo')}
        placeholder={t('confidential.choose')}
        hint={unit ? undefined : t('confidential.sendToHint')}
        error={problem}
        choices={unitChoices(chart, units)}
        chosen={unit?.id}
        onPress={sendToUnitId => change({sendToUnitId})}
      />
      {isInTheChain && (
        <Banner
          icon={TriangleAlert}
          fill="high"
          message={t('confidential.inTheChain', {unit: unit.name})}
        />
      )}
      {unit && (
        <Labelled label={t('confidential.readers')}>
          <ReaderList
            chart={chart}
            report={{authorId: '', unitId: unit.id, originUnitId: unit.id}}
          />
          <Text variant="detail" tone="soft">
            {t('confidential.readersHint', {unit: unit.name})}
          </Text>
        </Labelled>
      )}
    </>
  );
}

export function ConfidentialCard(props: ConfidentialCardProps): ReactNode {
  const {t} = useTranslation('builder');
  const {content, change} = props.edits;
  const isOn = typeof content.sendToUnitId === 'string';
  return (
    <Card holdsFields>
      <SwitchRow
        title={t('confidential.title')}
        detail={t('confidential.detail')}
        value={isOn}
        onChange={on => change({sendToUnitId: on ? UNIT_TO_CHOOSE : null})}
      />
      {isOn && <Destination {...props} />}
    </Card>
  );
}
