import { isAxiosError } from 'axios';

/** The server did not answer at all: no network, a cut connection or a timeout. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** The status of a reply from the API itself. A web page comes from a proxy or a Wi-Fi login. */
export function apiStatus(error: unknown): number | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  return String(response?.headers['content-type']).includes('html') ? undefined : response?.status;
}

/** The server has judged the request, and sending it again would change nothing. */
export function isFinalRefusal(error: unknown): boolean {
  const status = apiStatus(error) ?? 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** The wait that the server asked for, in milliseconds, up to five minutes. */
export function requestedWait(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
  return Math.min(seconds || 0, 300) * 1000;
}
