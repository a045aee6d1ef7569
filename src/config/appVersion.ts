import { version } from '../../package.json';

/** The server refuses a version below its `MINIMUM_APP_VERSION`. */
export const APP_VERSION = version;
