import {
  coveredUnits,
  fitsLength,
  latestContent,
  LIMITS,
  PRIORITIES,
  type OrgChart,
} from '@crewline/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {ChipGroup} from '../../../components/basics/Chip';
import {RepeatedName} from '../../../components/feedback/RepeatedName';
import {SelectField} from '../../../components/inputs/SelectField';
import {TextField} from '../../../components/inputs/TextField';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useTemplates} from '../../../hooks/data/useTemplates';
import {toggled} from '../../../lib/lists';
import {unitChoices} from '../../../lib/units';
import type {FormEdits} from '../hooks/useFormEdits';
import type {FormSaving} from '../hooks/useFormSaving';
import type {Anchor} from '../hooks/useProblemInView';
import {hasFlags} from '../outline/followUps';
import {FilingSwitch} from './FilingSwitch';
import {IconPicker} from './IconPicker';

interface DetailsCardProps extends Pick<FormSaving, 'problemAt'> {
  formId: string;
  chart: OrgChart;
  edits: FormEdits;
  anchor: Anchor;
}

export function DetailsCard({
  formId,
  chart,
  edits: {content, change},
  problemAt,
  anchor,
}: DetailsCardProps): ReactNode {
  const {t} = useTranslation(['builder', 'common']);
  const self = useSelf();
  const otherForms = (useTemplates().data ?? [])
    .filter(({id, status}) => id !== formId && status !== 'archived')
    .flatMap(form => [form, latestContent(form)]);
  const {unitIds} = content;
  const units = useMemo(() => {
    const offered = coveredUnits(chart, self, ['admin'])
      .filter(({id, archived}) => !archived || unitIds.includes(id))
      .map(unit =>
        unit.archived
          ? {...unit, name: t('form.archivedUnit', {name: unit.name})}
          : unit,
      );
    return unitChoices(chart, offered);
  }, [chart, self, unitIds, t]);

  const textProblem = (
    part: 'name' | 'description',
    limit: number,
  ): string | undefined =>
    fitsLength(content[part].trim(), limit)
      ? problemAt(part)
      : t('tooLong', {limit});

  return (
    <Card holdsFields>
      <View ref={anchor('name')}>
        <TextField
          label={t('form.name')}
          value={content.name}
          error={textProblem('name', LIMITS.name)}
          onChangeText={name => change({name})}
        />
      </View>
      <RepeatedName
        name={content.name}
        others={otherForms}
        message={t('form.repeatedName')}
      />
      <View ref={anchor('description')}>
        <TextField
          multiline
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          value={content.description}
          error={textProblem('description', LIMITS.comment)}
          onChangeText={description => change({description})}
        />
      </View>
      <View ref={anchor('unitIds')}>
        <SelectField
          label={t('form.units')}
          placeholder={t('form.unitsPlaceholder')}
          hint={t(units.length > 0 ? 'form.unitsHint' : 'form.noUnitsYet')}
          error={problemAt('unitIds') && t('form.needsUnit')}
          choices={units}
          chosen={unitIds}
          onPress={id => change({unitIds: toggled(unitIds, id)})}
        />
      </View>
      <ChipGroup
        label={t('form.priority')}
        hint={t('form.priorityHint')}
        values={PRIORITIES}
        labelOf={priority => t(`common:priority.${priority}`)}
        chosen={content.defaultPriority}
        onPress={defaultPriority => change({defaultPriority})}
      />
      <IconPicker chosen={content.icon} onPress={icon => change({icon})} />
      <FilingSwitch
        priority={content.defaultPriority}
        canFail={content.fields.some(hasFlags)}
        value={content.filesItself ?? false}
        onChange={filesItself => change({filesItself})}
      />
    </Card>
  );
}
