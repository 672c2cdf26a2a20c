import {createInputReader, type ReadInputs} from '@crewline/domain';
import {useMemo} from 'react';
import {useLanguage} from '../../../hooks/words/useLanguage';

export function useReadInputs(): ReadInputs {
  const language = useLanguage();
  return useMemo(() => createInputReader(language), [language]);
}
