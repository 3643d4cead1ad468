export const FIXED_SERVER: string | null = window.location.origin;
