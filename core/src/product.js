export const APP_NAME = 'Hereabouts';
export const APP_SCHEME = 'hereabouts';
export const APP_REDIRECT_URI = `${APP_SCHEME}://auth`;

/** Where the server hosts the web build. */
export const WEB_APP_PATH = '/app';
