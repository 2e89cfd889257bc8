import {consoleTransport, logger as loggerFactory} from 'react-native-logs';

/** Writes to the device console only. Never pass a URL or a request error: both can contain coordinates. */
export const logger = loggerFactory.createLogger({severity: 'info', transport: consoleTransport});
