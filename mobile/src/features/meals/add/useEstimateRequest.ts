import { router } from 'expo-router';
import { useAccountQuery } from '@/services/account/useAccount';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { fetchEstimate, type EstimateRequest } from '@/services/api/foodApi';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import type { MealPrefill } from '../mealRoutes';
import { useCancellableRequest, type CancellableRequest } from './useCancellableRequest';

function buildPrefill(request: EstimateRequest): MealPrefill {
  return request.kind === 'text'
    ? { source: 'text' }
    : { source: request.kind, photoUri: request.uri };
}

/** Opens Review meal with the estimate or the failure. A lapsed entitlement opens the paywall. */
export function useEstimateRequest(
  openReview: (prefill: MealPrefill) => void,
): CancellableRequest<EstimateRequest> {
  const { photoFiles, reportError } = useServices();
  const { http } = useSession();
  const { refetch: refetchAccount } = useAccountQuery();

  return useCancellableRequest({
    sendRequest: (request: EstimateRequest, signal: AbortSignal) =>
      fetchEstimate(http, photoFiles, request, signal),
    onSuccess: (estimate, request) => openReview({ ...buildPrefill(request), estimate }),
    onError(error, request) {
      if (hasErrorCode(error, 'entitlement_required')) {
        void refetchAccount();
        return router.navigate('/paywall');
      }
      if (!(error instanceof ApiError)) reportError(error);
      openReview({ ...buildPrefill(request), hasEstimateFailed: true });
    },
  });
}
