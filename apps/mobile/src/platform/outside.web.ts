import { isMailLink, isSecureLink } from './linkSchemes';

/**
 * Opens an https or mailto link in a new tab that has no hold on this one. Call it from the tap,
 * before any `await`, or the browser blocks it as a pop-up.
 */
export async function openOutside(url: string): Promise<boolean> {
  if (!isSecureLink(url) && !isMailLink(url)) return false;
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}
