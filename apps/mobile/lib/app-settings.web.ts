/** A page cannot open its browser's settings. */
export const openAppSettings: (() => Promise<void>) | undefined = undefined;
