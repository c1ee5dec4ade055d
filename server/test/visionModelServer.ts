import { fastify } from 'fastify';

export const VISION_MODEL_NAME = 'test-model';

export function buildCompletion(content, finishReason = 'stop') {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    model: VISION_MODEL_NAME,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
}

/**
 * Starts a loopback stand-in for the chat completions route of Ollama, llama.cpp and vLLM.
 * `handleCompletion` is the Fastify handler for requests that name `VISION_MODEL_NAME`.
 */
export async function startVisionModelServer(handleCompletion) {
  const app = fastify({ forceCloseConnections: true, bodyLimit: 10 * 1024 ** 2 });
  app.post('/v1/chat/completions', (request, reply) => {
    const { model } = request.body;
    if (model === VISION_MODEL_NAME) return handleCompletion(request, reply);
    return reply
      .code(404)
      .send({ error: { message: `model '${model}' not found`, type: 'not_found_error' } });
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    environment: { VISION_MODEL_URL: `${origin}/v1`, VISION_MODEL_NAME },
    close: () => app.close(),
  };
}
