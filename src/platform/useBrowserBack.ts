/** A phone's back button goes through the navigator, which can hold it up. */
export function useBrowserBack(_isGuarded: boolean): void {}
