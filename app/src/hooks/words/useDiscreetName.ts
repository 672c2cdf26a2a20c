import {useTranslation} from 'react-i18next';
import {discreetName, type Named} from '../../lib/discreetName';

/** The name of a record or form, for Home and anywhere else that a passer-by may look. */
export function useDiscreetName(): (subject: Named) => string {
  const {t} = useTranslation();
  return subject => discreetName(subject, t('confidentialReport'));
}
