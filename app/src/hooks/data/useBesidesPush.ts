import {useWorkspace} from '../../contexts/WorkspaceContext';
import {useOrganisation} from './useOrganisation';

/** What reaches me when push does not. Critical alerts override every opt-out. */
export function useBesidesPush(): 'both' | 'email' | 'sms' | 'onlyCritical' {
  const {optIn, phone} = useWorkspace().membership;
  const sendsTexts = useOrganisation().data?.sendsTexts ?? true;
  if (sendsTexts && optIn.sms && phone !== null)
    return optIn.email ? 'both' : 'sms';
  return optIn.email ? 'email' : 'onlyCritical';
}
