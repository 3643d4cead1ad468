import { Linking } from 'react-native';
import { isMailLink, isSecureLink } from './linkSchemes';

/** Opens an https link in the browser or a mailto link in the mail app, and says whether it did. */
export async function openOutside(url: string): Promise<boolean> {
  if (!isSecureLink(url) && !isMailLink(url)) return false;
  try {
    // Android matches schemes in lower case only.
    await Linking.openURL(url.replace(/^\w+/, (scheme) => scheme.toLowerCase()));
    return true;
  } catch {
    return false;
  }
}
