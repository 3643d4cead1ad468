import { emailSchema, httpsUrlSchema, type SkipPolicy } from '@bookbox/schemas';

export interface SkipLink {
  kind: 'portal' | 'form' | 'site' | 'email';
  url: string;
  /** The host or the address, to show the user where they are being sent. */
  destination: string;
}

export function hostOf(url: string): string {
  return url.split(/[/?#]/)[2] ?? '';
}

/** Where to send the user to skip: the policy's own target, or else the box's site. */
export function skipLink(
  policy: SkipPolicy,
  siteUrl: string | null,
  mail: { subject: string; body: string },
): SkipLink | null {
  if (policy.method === 'none') return null;
  if (policy.method === 'email') {
    const address = emailSchema.safeParse(policy.target).data ?? '';
    const to = encodeURIComponent(address).replace('%40', '@');
    const subject = encodeURIComponent(mail.subject.replace(/\s+/g, ' '));
    const body = encodeURIComponent(mail.body.replace(/\r?\n/g, '\r\n'));
    return {
      kind: 'email',
      url: `mailto:${to}?subject=${subject}&body=${body}`,
      destination: address,
    };
  }
  const target = httpsUrlSchema.safeParse(policy.target).data;
  const url = target ?? httpsUrlSchema.safeParse(siteUrl).data;
  return url
    ? { kind: target ? (policy.method ?? 'portal') : 'site', url, destination: hostOf(url) }
    : null;
}
