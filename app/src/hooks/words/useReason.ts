import {isRefusal} from '../../api/http/apiError';
import {useErrorWords} from './useErrorWords';

/** The most exact words for a failure, where there is no field to show them beside. */
export function useReason(): (error: unknown) => string | undefined {
  const words = useErrorWords();
  return error => {
    if (!error) return undefined;
    const [problem] = isRefusal(error) ? Object.values(error.fields) : [];
    return words.problem(problem) ?? words.error(error);
  };
}
