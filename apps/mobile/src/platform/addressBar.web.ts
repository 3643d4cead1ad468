export function resetAddressBar(): void {
  window.history.replaceState(null, '', '/app/');
}
