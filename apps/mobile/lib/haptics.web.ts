/** Browsers have no haptics. */
export function lightTap(): void {}
