/** Returns each route as "METHOD /pattern". Call it before the app's first request. */
export async function listRoutes(app) {
  const routes = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  await app.ready();
  return routes;
}
