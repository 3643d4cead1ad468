/** A page cannot open the browser's site settings. */
export const openCameraSettings: (() => Promise<void>) | null = null;
