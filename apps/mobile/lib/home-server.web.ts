export const HOME_SERVER: string = window.location.origin;
/** A page may talk only to the server that sent it. */
export const CAN_CHANGE_SERVER: boolean = false;
export const LINK_BASE: string | undefined = 'app';
