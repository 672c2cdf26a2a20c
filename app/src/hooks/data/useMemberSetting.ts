import type {MemberChange} from '@crewline/domain';
import {useMutation} from '@tanstack/react-query';
import {useMemberChanges} from './useMembers';
import {useErrorWords} from '../words/useErrorWords';

interface MemberSetting {
  save(change: MemberChange): void;
  /** The change that is on its way, to show meanwhile. */
  saving: MemberChange | undefined;
  error: string | undefined;
}

/** For a control that saves as soon as it is touched. Quick taps are sent in turn, so the last one stands. */
export function useMemberSetting(id: string): MemberSetting {
  const words = useErrorWords();
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: useMemberChanges(id).change,
    scope: {id},
  });
  return {
    save: mutate,
    saving: isPending ? variables : undefined,
    error: error ? words.error(error) : undefined,
  };
}
