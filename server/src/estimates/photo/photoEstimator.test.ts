import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildCompletion, startVisionModelServer } from '../../../test/visionModelServer';
import { loadBundledFoods } from '../../foods/bundled/bundledFoods';
import { createPhotoEstimator } from './photoEstimator';

const bundledFoods = loadBundledFoods();
const image = Buffer.from([0xff, 0xd8, 0xff]);
/** A dish that the food table lacks. */
const KHINKALI = { name: 'khinkali', grams: 200, kcal: 440, proteinG: 20, carbsG: 45, fatG: 20 };
const BANANA = { name: 'banana', grams: 200, kcal: 250, proteinG: 5, carbsG: 55, fatG: 1 };

let modelServer;
let handleCompletion;

const buildMealCompletion = (foods, finishReason) =>
  buildCompletion(JSON.stringify({ foods }), finishReason);
const setDetectedFoods = (foods) => handleCompletion.mockReturnValue(buildMealCompletion(foods));
const getRequestBody = () => handleCompletion.mock.lastCall[0].body;

function estimatePhoto({ hint, signal = new AbortController().signal, environment } = {}) {
  const estimator = createPhotoEstimator(
    { ...modelServer.environment, ...environment },
    bundledFoods,
  );
  return estimator.estimate({ image, hint }, signal);
}

beforeEach(async () => {
  handleCompletion = vi.fn(() => buildMealCompletion([KHINKALI]));
  modelServer = await startVisionModelServer(handleCompletion);
});
afterEach(() => modelServer.close());

test('the request holds the image as a data URL and the hint as quoted text', async () => {
  await estimatePhoto({ hint: 'half of a 12" pizza' });

  expect(getRequestBody().messages[0].content).toEqual([
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
    { type: 'text', text: expect.stringContaining('"half of a 12\\" pizza"') },
  ]);
});

test.each(Object.keys(KHINKALI))(
  'both the output schema and the prompt ask for %s',
  async (field) => {
    await estimatePhoto();

    const { messages, response_format: format } = getRequestBody();
    expect(format).toMatchObject({ type: 'json_schema', json_schema: { strict: true } });
    expect(format.json_schema.schema.properties.foods.items.required).toContain(field);
    expect(messages[0].content[1].text).toContain(`"${field}"`);
  },
);

test("a food without a confident match keeps the model's nutrients", async () => {
  const { items } = await estimatePhoto();

  expect(items).toEqual([{ ...KHINKALI, name: 'Khinkali', fiberG: null }]);
});

test("a food with a confident match takes the table's nutrients for the model's grams", async () => {
  setDetectedFoods([BANANA]);

  const { items } = await estimatePhoto();

  // USDA SR28 09040 per 100 g: 89 kcal, 1.09 g protein, 22.84 g carbohydrate, 0.33 g fat.
  expect(items).toMatchObject([{ grams: 200, kcal: 178, proteinG: 2.2, carbsG: 45.7, fatG: 0.7 }]);
});

test('the estimate names and totals every food', async () => {
  setDetectedFoods([KHINKALI, BANANA]);

  expect(await estimatePhoto()).toMatchObject({ name: 'Khinkali, banana', kcal: 440 + 178 });
});

test('a food of 0 g is left out', async () => {
  setDetectedFoods([
    KHINKALI,
    { name: 'rice', grams: 0, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 },
  ]);

  expect((await estimatePhoto()).name).toBe('Khinkali');
});

test.each([
  ['no food', []],
  ['more than 5,000 kcal', Array(12).fill(KHINKALI)],
])('a photo with %s has no estimate', async (_, foods) => {
  setDetectedFoods(foods);

  expect(await estimatePhoto()).toBeNull();
});

test.each([
  ['oil', { grams: 13.5, kcal: 124, proteinG: 0, carbsG: 0, fatG: 14 }],
  ['spirits', { grams: 42, kcal: 97, proteinG: 0, carbsG: 0, fatG: 0 }],
  ['wheat bran', { grams: 100, kcal: 216, proteinG: 16, carbsG: 65, fatG: 4 }],
])('the real values of %s are accepted', async (_, values) => {
  setDetectedFoods([{ ...KHINKALI, ...values }]);

  expect((await estimatePhoto()).kcal).toBe(values.kcal);
});

test.each([
  ['a negative nutrient', { fatG: -1 }],
  ['a weight of 50 kg', { grams: 50_000 }],
  ['more energy than pure fat', { kcal: 2000 }],
  ['macros heavier than the food', { carbsG: 190, kcal: 1000 }],
  ['macros without energy', { kcal: 0 }],
  ['a number as text', { kcal: '440' }],
  ['a missing nutrient', { proteinG: undefined }],
  ['a blank name', { name: ' ' }],
])('one food with %s fails the whole estimate', async (_, values) => {
  setDetectedFoods([BANANA, { ...KHINKALI, ...values }]);

  await expect(estimatePhoto()).rejects.toMatchObject({ code: 'invalid_response' });
});

test.each([
  ['the finish reason "length"', 'truncated_response', buildMealCompletion([BANANA], 'length')],
  ['truncated JSON', 'invalid_response', buildCompletion('{"foods":[{"name":"ban')],
  ['prose', 'invalid_response', buildCompletion('This is a banana.')],
  ['null content', 'invalid_response', buildCompletion(null)],
  ['no choices', 'invalid_response', { choices: [] }],
  ['an HTML body', 'invalid_response', '<html></html>'],
])('a response with %s fails as %s', async (_, code, body) => {
  handleCompletion.mockReturnValue(body);

  await expect(estimatePhoto()).rejects.toMatchObject({ code });
});

test('a 503, as from llama.cpp while it loads, fails as http_503', async () => {
  const error = { code: 503, message: 'Loading model', type: 'unavailable_error' };
  handleCompletion.mockImplementation((_, reply) => reply.code(503).send({ error }));

  await expect(estimatePhoto()).rejects.toMatchObject({ code: 'http_503' });
});

test('a refused connection, as from vLLM while it loads, fails as unreachable', async () => {
  await modelServer.close();

  await expect(estimatePhoto()).rejects.toMatchObject({ code: 'unreachable' });
});

test('an unknown model fails as http_404', async () => {
  const estimate = estimatePhoto({ environment: { VISION_MODEL_NAME: 'other-model' } });

  await expect(estimate).rejects.toMatchObject({ code: 'http_404' });
});

test('a timeout closes a blocked request, as to Ollama while it loads', async () => {
  const controller = new AbortController();
  handleCompletion.mockImplementation(() => controller.abort(new Error('timeout')));

  await expect(estimatePhoto({ signal: controller.signal })).rejects.toThrow('timeout');

  await expect.poll(() => handleCompletion.mock.lastCall[0].socket.destroyed).toBe(true);
});

test('a VISION_MODEL_URL with a trailing slash works', async () => {
  const environment = { VISION_MODEL_URL: `${modelServer.environment.VISION_MODEL_URL}/` };

  expect((await estimatePhoto({ environment })).kcal).toBe(440);
});

test('there is no estimator without the vision model variables', () => {
  expect(createPhotoEstimator({ VISION_MODEL_URL: '' }, bundledFoods)).toBeNull();
});

test.each([
  [{ VISION_MODEL_NAME: '' }, 'VISION_MODEL_NAME is not set'],
  [{ VISION_MODEL_URL: '' }, 'VISION_MODEL_URL is not set'],
  [{ VISION_MODEL_URL: 'http://localhost:11434' }, 'VISION_MODEL_URL is invalid: must end in /v1'],
  [{ VISION_MODEL_URL: 'localhost:11434/v1' }, 'must be an http:// or https:// URL'],
  [{ VISION_MODEL_URL: 'http://user:secret@localhost/v1' }, 'must not hold a user name'],
])('the setting %o is refused', (variables, message) => {
  const environment = { ...modelServer.environment, ...variables };

  expect(() => createPhotoEstimator(environment, bundledFoods)).toThrow(message);
});
