/** The preview's proxy cuts the API requests of a browser that has this cookie. */
export const OFFLINE_COOKIE = "preview_offline=true";

/** The preview's proxy forwards the paths under this prefix to the server. */
export const API_PREFIX = "/api";

/** Takes HTML and answers with its PDF, in place of the phone's printer. */
export const PRINT_PATH = "/print";
