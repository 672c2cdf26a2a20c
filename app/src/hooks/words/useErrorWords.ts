import {ERROR_STATUS, isProblem, type ErrorCode} from '@crewline/domain';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal, isUnreachable} from '../../api/http/apiError';

interface ErrorWords {
  /** A sentence for whatever a call or a save rejected with. */
  error(error: unknown): string;
  /** A code that is newer than this app is told in the server's own words. */
  refusal(code: string, message?: string): string;
  /** Words for one value's problem code, if it has one. */
  problem(code: string | undefined): string | undefined;
}

const SIGN_IN_LIMITS = ['wrongPassword', 'wrongCode', 'codeRequest'] as const;

/** How long a limit lasts, rounded up, and what still works meanwhile. */
function limitWords(t: TFunction, seconds: number, limit?: string): string {
  const minutes = Math.ceil(seconds / 60);
  const wait =
    minutes > 60
      ? t('time.hours', {amount: Math.ceil(minutes / 60)})
      : t('time.minutes', {amount: minutes});
  const known = SIGN_IN_LIMITS.find(name => name === limit);
  return t(`limited.${known ?? 'other'}`, {wait});
}

export function useErrorWords(): ErrorWords {
  const {t} = useTranslation();
  return useMemo(() => {
    const refusal: ErrorWords['refusal'] = (code, message) =>
      code in ERROR_STATUS
        ? t(`errors.${code as ErrorCode}`)
        : t('errors.other', {message});
    return {
      refusal,
      error(error) {
        if (isRefusal(error, 'too_many_tries')) {
          const {retryAfterSeconds, limit} = error.details;
          if (retryAfterSeconds) return limitWords(t, retryAfterSeconds, limit);
        }
        if (isRefusal(error)) return refusal(error.code, error.message);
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
