import {
  estimateCapabilitiesSchema,
  estimateSchema,
  foodSearchResponseSchema,
  type Estimate,
  type Food,
} from '@weektide/core/api/food';
import type { AxiosInstance } from 'axios';
import type { PhotoFiles } from '../camera/cameraServices';
import { hasErrorCode } from './apiError';

const ESTIMATE_TIMEOUT_MS = 20_000;

export interface CapturedPhoto {
  kind: 'photo' | 'label';
  uri: string;
}

/** With a photo, `text` is the user's hint. */
export type EstimateRequest = { kind: 'text'; text: string } | (CapturedPhoto & { text?: string });

async function buildEstimateBody(
  photoFiles: PhotoFiles,
  request: EstimateRequest,
): Promise<EstimateRequest | FormData> {
  if (request.kind === 'text') return request;
  const form = new FormData();
  form.append('kind', request.kind);
  if (request.text) form.append('text', request.text);
  await photoFiles.appendToForm(form, 'image', request.uri);
  return form;
}

export async function fetchEstimate(
  http: AxiosInstance,
  photoFiles: PhotoFiles,
  request: EstimateRequest,
  signal: AbortSignal,
): Promise<Estimate> {
  const body = await buildEstimateBody(photoFiles, request);
  const response = await http.post('/estimate', body, { signal, timeout: ESTIMATE_TIMEOUT_MS });
  return estimateSchema.parse(response.data);
}

export async function fetchHasPhotoEstimator(http: AxiosInstance): Promise<boolean> {
  const response = await http.get('/estimate/capabilities');
  return estimateCapabilitiesSchema.parse(response.data).hasPhotoEstimator;
}

/** Resolves to null if no product has the barcode `gtin`. */
export async function fetchProduct(
  http: AxiosInstance,
  gtin: string,
  signal: AbortSignal,
): Promise<Estimate | null> {
  try {
    return estimateSchema.parse((await http.get(`/food/barcode/${gtin}`, { signal })).data);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export async function searchFoods(
  http: AxiosInstance,
  query: string,
  signal: AbortSignal,
): Promise<Food[]> {
  const response = await http.get('/food/search', { params: { query }, signal });
  return foodSearchResponseSchema.parse(response.data).foods;
}
