/** Portals refuse to be framed, so the browser app opens them with `openOutside`. */
export const hasPortalView: boolean = false;

export function PortalView(_props: { url: string }): null {
  return null;
}
