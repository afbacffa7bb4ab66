import type { Phone } from './Phone';

/** Answers the app's requests for `urlPattern` itself, in place of the server. */
export async function stubResponse(
  phone: Phone,
  urlPattern: string | RegExp,
  response: { status: number; json: object },
) {
  await phone.page.route(urlPattern, (route) =>
    route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

export async function failRequests(
  phone: Phone,
  urlPattern: string | RegExp,
  { status = 500, code = 'error' } = {},
) {
  await stubResponse(phone, urlPattern, { status, json: { errors: [{ code, attr: null }] } });
}

/** Holds the app's requests for `urlPattern` until the returned function is called. */
export async function stallRequests(phone: Phone, urlPattern: string | RegExp) {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await phone.page.route(urlPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}
