export function resetAddressBar(): void {
  // A phone has none.
}
