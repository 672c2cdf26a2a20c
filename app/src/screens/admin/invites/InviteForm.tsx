import type {OrgChart} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {TextField} from '../../../components/inputs/TextField';
import {VERBATIM} from '../../../components/inputs/typing';
import {RoleFields} from '../members/RoleFields';
import type {InvitePlan} from './useInvitePlan';

const MOST_PEOPLE = 500;
/** A long sheet must not push the choices under it out of sight. */
const BOX = {maxHeight: 160};

interface InviteFormProps {
  chart: OrgChart;
  plan: InvitePlan;
  confirmLabel: string;
  busy: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function InviteForm({
  chart,
  plan: {text, setText, choices, choose, paste, rows},
  onConfirm,
  ...dialog
}: InviteFormProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const [tried, setTried] = useState(false);
  const takesUnits = paste.hasUnits && choices.sheetUnits;
  const takesRoles = paste.hasRoles && choices.sheetRoles;
  const sheetSaysAll =
    takesUnits &&
    rows.every(
      ({person}) => !person.email || (person.units.length > 0 && person.role),
    );
  const lacksUnit = !takesUnits && choices.unitId === undefined;
  const isTooLong = rows.length > MOST_PEOPLE;

  return (
    <ConfirmDialog
      {...dialog}
      title={t('invite.title')}
      onConfirm={() => {
        setTried(true);
        if (rows.length > 0 && !isTooLong && !lacksUnit) onConfirm();
      }}>
      <TextField
        {...VERBATIM}
        multiline
        scrollEnabled
        style={BOX}
        inputMode="email"
        autoComplete="off"
        readOnly={dialog.busy}
        label={t('invite.addresses')}
        hint={t('invite.addressesHint')}
        error={
          isTooLong
            ? t('invite.tooMany', {most: MOST_PEOPLE})
            : tried && rows.length === 0
              ? t('common:problems.invalid_email')
              : undefined
        }
        value={text}
        onChangeText={setText}
      />
      {paste.hasUnits && (
        <SwitchRow
          title={t('invite.sheetUnits')}
          value={choices.sheetUnits}
          onChange={sheetUnits => choose({sheetUnits})}
        />
      )}
      {paste.hasRoles && (
        <SwitchRow
          title={t('invite.sheetRoles')}
          value={choices.sheetRoles}
          onChange={sheetRoles => choose({sheetRoles})}
        />
      )}
      {!sheetSaysAll && (
        <>
          {(takesUnits || takesRoles) && (
            <Text tone="soft">{t('invite.otherwise')}</Text>
          )}
          <RoleFields
            chart={chart}
            value={choices}
            unitError={
              tried && lacksUnit ? t('common:problems.required') : undefined
            }
            onChange={choose}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
