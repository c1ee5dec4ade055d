import {
  estimateCapabilitiesSchema,
  estimateSchema,
  MAX_DESCRIPTION_LENGTH,
  type Estimate,
} from '@weektide/core/api/food';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import { requireEntitlement } from '../billing/account';
import type { BillingContext } from '../billing/storeClients';
import { HttpError } from '../http/errors';
import { parseBody } from '../http/parseBody';
import type { RouteScope } from '../http/routes';
import { imageFileSchema, readImageForm } from '../media/readImageForm';
import type { Estimators } from './estimator';
import { createEstimateSignal, runEstimator } from './runEstimator';

const ESTIMATES_PER_ACCOUNT: RateLimit = {
  name: 'estimatesPerAccount',
  maxRequestCount: 300,
  windowMinutes: 60,
};
const MAX_JSON_BODY_BYTES = 16 * 1024;

const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH).trim();
const textRequestSchema = z.object({ kind: z.literal('text'), text: descriptionSchema.min(1) });
const imageRequestSchema = z.object({
  kind: z.enum(['photo', 'label']),
  text: descriptionSchema.optional(),
  image: imageFileSchema,
});

async function estimateRequest(
  estimators: Estimators,
  request: FastifyRequest,
  signal: AbortSignal,
): Promise<Estimate | null> {
  if (!request.isMultipart()) {
    const { text } = parseBody(textRequestSchema, request.body);
    return runEstimator(estimators.text, { text }, signal, request.log);
  }

  const { kind, text, image } = await readImageForm(request, imageRequestSchema);
  if (kind === 'label') return runEstimator(estimators.label, { image }, signal, request.log);
  if (!estimators.photo) {
    throw new HttpError(422, 'estimate_failed', 'The server has no vision model configured');
  }
  return runEstimator(estimators.photo, { image, hint: text }, signal, request.log);
}

export function registerEstimateRoutes(
  scope: RouteScope,
  context: BillingContext & { estimators: Estimators },
): void {
  if (!context.estimators.photo) {
    scope.log.warn('VISION_MODEL_URL is not set, so meal photos get no estimate');
  }

  scope.post(
    '/estimate',
    { bodyLimit: MAX_JSON_BODY_BYTES, schema: { response: { 200: estimateSchema } } },
    async (request, reply) => {
      const signal = createEstimateSignal(reply);
      await requireEntitlement(context, request.userId);
      await enforceRateLimit(context, ESTIMATES_PER_ACCOUNT, request.userId);
      const estimate = await estimateRequest(context.estimators, request, signal);
      if (!estimate) throw new HttpError(422, 'estimate_failed', 'The input yielded no estimate');
      return estimate;
    },
  );

  scope.get(
    '/estimate/capabilities',
    { schema: { response: { 200: estimateCapabilitiesSchema } } },
    () => ({ hasPhotoEstimator: context.estimators.photo !== null }),
  );
}
