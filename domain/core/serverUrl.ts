/** An HTTP or HTTPS origin with an optional path, and no credentials, query or fragment. */
export const SERVER_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/i;
