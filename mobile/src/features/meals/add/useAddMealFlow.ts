import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { Keyboard } from 'react-native';
import { fetchHasPhotoEstimator, type CapturedPhoto } from '@/services/api/foodApi';
import { useSession } from '@/services/session/sessionContext';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useDraft } from '../../common/useDraft';
import { useOpenReview, type MealPrefill } from '../mealRoutes';
import { useBarcodeLookup, type BarcodeLookup } from './useBarcodeLookup';
import { useEstimateRequest } from './useEstimateRequest';

export const ADD_MEAL_TABS = [
  { value: 'photo', label: 'Photo' },
  { value: 'barcode', label: 'Barcode' },
  { value: 'label', label: 'Label' },
  { value: 'describe', label: 'Describe' },
] as const;
export type AddMealTab = (typeof ADD_MEAL_TABS)[number]['value'];

/** The tabs share these, so that switching tabs loses nothing. */
interface AddMealDraft {
  /** The description, which is also the hint for a photo. */
  text: string;
  photo: CapturedPhoto | null;
}

export interface AddMealFlow extends AddMealDraft {
  tab: AddMealTab;
  hasPhotoEstimator: boolean;
  barcodeLookup: BarcodeLookup;
  isPending: boolean;
  onChange: (fields: Partial<AddMealDraft>) => void;
  selectTab: (tab: AddMealTab) => void;
  estimateText: () => void;
  estimatePhoto: (photo: CapturedPhoto) => void;
  cancelRequest: () => void;
  /** Adds the photo and an unmatched barcode to `prefill`. */
  openReview: (prefill: MealPrefill) => void;
}

export function useAddMealFlow(): AddMealFlow {
  const params = useLocalSearchParams();
  const tab = ADD_MEAL_TABS.find(({ value }) => value === params.tab)?.value ?? 'describe';
  const { http } = useSession();
  const [draft, onChange] = useDraft<AddMealDraft>(() => ({ text: '', photo: null }));
  const text = draft.text.trim();
  useDiscardGuard(text !== '' || draft.photo !== null, draft, 'meal');

  // Until the server answers, a photo is sent as usual. If that fails, Review meal keeps it.
  const { data: hasPhotoEstimator = true } = useQuery({
    queryKey: ['hasPhotoEstimator'],
    queryFn: () => fetchHasPhotoEstimator(http),
    gcTime: Infinity,
  });

  const openReviewRoute = useOpenReview();
  const barcodeLookup = useBarcodeLookup((prefill) =>
    openReviewRoute({ photoUri: draft.photo?.uri, ...prefill }),
  );

  function openReview(prefill: MealPrefill): void {
    // On the other tabs the user has moved on from the scanned package.
    const isSamePackage = tab === 'barcode' || tab === 'label';
    const barcode = isSamePackage ? barcodeLookup.failure?.gtins[0] : undefined;
    Keyboard.dismiss();
    openReviewRoute({ photoUri: draft.photo?.uri, barcode, ...prefill });
  }

  const estimateRequest = useEstimateRequest(openReview);

  function cancelRequest(): void {
    estimateRequest.cancel();
    barcodeLookup.cancel();
  }

  return {
    ...draft,
    tab,
    hasPhotoEstimator,
    barcodeLookup,
    isPending: estimateRequest.isPending || barcodeLookup.isPending,
    onChange,
    selectTab(newTab) {
      cancelRequest();
      router.setParams({ tab: newTab });
    },
    estimateText: () => estimateRequest.start({ kind: 'text', text }),
    estimatePhoto(photo) {
      onChange({ photo });
      estimateRequest.start(photo.kind === 'photo' ? { ...photo, text } : photo);
    },
    cancelRequest,
    openReview,
  };
}
