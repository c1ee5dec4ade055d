import { formatCount } from '@weektide/core/format/phrases';
import { ApiError } from '@/services/api/apiError';
import { getRequestErrorMessage } from '@/services/api/errorMessage';

export function getSignInErrorMessage(error: Error): string {
  const { code, remainingAttempts }: Partial<ApiError> = error instanceof ApiError ? error : {};
  switch (code) {
    case 'code_expired':
      return 'That code has expired. Send a new one.';
    case 'code_incorrect':
      return remainingAttempts
        ? `That code isn't right. ${formatCount(remainingAttempts, 'try', 'tries')} left.`
        : 'Too many wrong codes. Wait at least 15 minutes, then send a new one.';
    case 'mail_unavailable':
      return "We couldn't send the email. Check the address, or try again in a few minutes.";
    default:
      return getRequestErrorMessage(error);
  }
}
