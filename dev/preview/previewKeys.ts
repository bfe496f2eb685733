/** Storage keys with this prefix belong to the preview and are hidden from the app. */
export const PREVIEW_KEY_PREFIX = 'preview/';
export const PREVIEW_CONFIG_KEY = `${PREVIEW_KEY_PREFIX}config`;
export const PHONE_KEY = `${PREVIEW_KEY_PREFIX}phone`;
