import {ERROR_STATUS, isProblem, type ErrorCode} from '@crewline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal, isUnreachable} from '../../api/http/apiError';

interface ErrorWords {
  /** A sentence for whatever a call or a save rejected with. */
  error(error: unknown): string;
  refusal(code: string): string;
  /** Words for one value's problem code, if it has one. */
  problem(code: string | undefined): string | undefined;
}

export function useErrorWords(): ErrorWords {
  const {t} = useTranslation();
  return useMemo(() => {
    const refusal = (code: string): string =>
      t(
        code in ERROR_STATUS ? `errors.${code as ErrorCode}` : 'errors.unknown',
      );
    return {
      refusal,
      error(error) {
        if (isRefusal(error)) return refusal(error.code);
        if (!isUnreachable(error)) return t('errors.storage');
        return t(
          (error.status ?? 0) >= 500
            ? 'errors.unavailable'
            : 'errors.unreachable',
        );
      },
      problem: code =>
        code && t(`problems.${isProblem(code) ? code : 'invalid'}`),
    };
  }, [t]);
}
