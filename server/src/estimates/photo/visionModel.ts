import { z } from 'zod';
import { parseEnvironment } from '../../config';

const MAX_OUTPUT_TOKENS = 2048;

const visionConfigSchema = z.object({
  VISION_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .regex(/^[^@]*$/, 'must not hold a user name or password')
    .regex(/\/v1\/?$/, 'must end in /v1')
    .transform((url) => url.replace(/\/$/, '')),
  VISION_MODEL_NAME: z.string(),
});
type VisionConfig = z.infer<typeof visionConfigSchema>;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** The log omits error messages, so `code` tells the operator what failed. */
class VisionModelError extends Error {
  constructor(
    readonly code: string,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

interface VisionRequest<Output> {
  prompt: string;
  /** A JPEG. */
  image: Buffer;
  outputSchema: z.ZodType<Output>;
}

/** Returns null if neither variable is set, and throws a `ConfigError` if only one is. */
export function readVisionConfig(environment: NodeJS.ProcessEnv): VisionConfig | null {
  if (!environment.VISION_MODEL_URL && !environment.VISION_MODEL_NAME) return null;
  return parseEnvironment(visionConfigSchema, environment);
}

function buildRequestBody(
  model: string,
  { prompt, image, outputSchema }: VisionRequest<unknown>,
): string {
  const content = [
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } },
    { type: 'text', text: prompt },
  ];
  return JSON.stringify({
    model,
    messages: [{ role: 'user', content }],
    temperature: 0,
    max_tokens: MAX_OUTPUT_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'output', strict: true, schema: z.toJSONSchema(outputSchema) },
    },
  });
}

function parseResponseJson<Output>(schema: z.ZodType<Output>, json: string): Output {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new VisionModelError(
      'invalid_response',
      'The response is not valid JSON for the schema',
      cause,
    );
  }
}

/** Makes one chat completion request, as Ollama, llama.cpp and vLLM define it. */
export async function queryVisionModel<Output>(
  config: VisionConfig,
  request: VisionRequest<Output>,
  signal: AbortSignal,
): Promise<Output> {
  const response = await fetch(`${config.VISION_MODEL_URL}/chat/completions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: buildRequestBody(config.VISION_MODEL_NAME, request),
    signal,
  }).catch((cause: unknown) => {
    signal.throwIfAborted();
    throw new VisionModelError(
      'unreachable',
      'The server at VISION_MODEL_URL did not answer',
      cause,
    );
  });
  const body = await response.text();
  if (!response.ok) {
    throw new VisionModelError(
      `http_${response.status}`,
      `The model server answered ${response.status}: ${body}`,
    );
  }

  const [choice] = parseResponseJson(completionSchema, body).choices;
  if (choice.finish_reason === 'length') {
    throw new VisionModelError(
      'truncated_response',
      'The response ended with finish_reason "length"',
    );
  }
  return parseResponseJson(request.outputSchema, choice.message.content ?? '');
}
