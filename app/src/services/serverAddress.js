import { serverOrigin } from './serverOrigin';

/** The absolute URL of a path on the server, such as `/crops` or a photo's. */
export const serverUrl = (path = '') => serverOrigin() + path;

export const socketUrl = path => serverUrl(path).replace(/^http/, 'ws');

/** What a link into the app starts with. A screen's path, `app/…`, follows. */
export const LINK_PREFIXES = ['feria://', serverUrl()];
