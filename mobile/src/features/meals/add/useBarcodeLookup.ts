import { getGtinCandidates } from '@weektide/core/food/barcode';
import { findByBarcode } from '@weektide/core/nutrition/library';
import { useState } from 'react';
import { fetchProduct } from '@/services/api/foodApi';
import type { ScannedBarcode } from '@/services/camera/cameraServices';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import type { MealPrefill } from '../mealRoutes';
import { useCancellableRequest, type CancellableRequest } from './useCancellableRequest';

/** A lookup that found no food. It has an `error` if the server gave no answer. */
interface LookupFailure {
  gtins: string[];
  error?: Error;
}

/** The request's input is the GTINs that one barcode can stand for. */
export interface BarcodeLookup extends CancellableRequest<string[]> {
  digits: string;
  areDigitsInvalid: boolean;
  failure: LookupFailure | null;
  changeDigits: (digits: string) => void;
  submitDigits: () => void;
  submitScan: (barcode: ScannedBarcode) => void;
  clearFailure: () => void;
}

export function useBarcodeLookup(openReview: (prefill: MealPrefill) => void): BarcodeLookup {
  const { playHapticTick } = useServices();
  const { http, database } = useSession();
  const [digits, setDigits] = useState('');
  const [invalidDigits, setInvalidDigits] = useState<string>();
  const [failure, setFailure] = useState<LookupFailure | null>(null);

  /** The library comes first, because it holds the user's own corrections. */
  async function findFood(gtins: string[], signal: AbortSignal): Promise<MealPrefill | null> {
    const record = findByBarcode(database.records.listAll('libraryItem'), gtins);
    if (record) {
      const barcode = record.payload.barcode ?? undefined;
      return { source: 'barcode', estimate: record.payload, barcode, libraryItemId: record.id };
    }
    for (const barcode of gtins) {
      const estimate = await fetchProduct(http, barcode, signal);
      if (estimate) return { source: 'barcode', estimate, barcode };
    }
    return null;
  }

  const request = useCancellableRequest({
    sendRequest: findFood,
    onSuccess(prefill, gtins) {
      setFailure(prefill ? null : { gtins });
      if (prefill) openReview(prefill);
    },
    onError: (error, gtins) => setFailure({ gtins, error }),
  });

  return {
    ...request,
    digits,
    areDigitsInvalid: digits === invalidDigits,
    failure,
    changeDigits: setDigits,
    submitDigits() {
      const gtins = getGtinCandidates(digits);
      if (gtins.length === 0) setInvalidDigits(digits);
      else request.start(gtins);
    },
    submitScan({ data, type }) {
      const gtins = getGtinCandidates(data, type);
      // A misread fails the check digit, and the camera reads again.
      if (gtins.length === 0) return;
      playHapticTick();
      request.start(gtins);
    },
    clearFailure: () => setFailure(null),
  };
}
