import {createInputReader, type ReadInputs} from '@crewline/domain';
import {useMemo} from 'react';
import {useWorkspace} from '../../../contexts/WorkspaceContext';

export function useReadInputs(): ReadInputs {
  const {language} = useWorkspace().membership;
  return useMemo(() => createInputReader(language), [language]);
}
