export type {ColorName} from 'theme/colors';
export * from 'theme/layout';
export * from 'theme/skyColors';
export * from 'theme/temperatureScale';
export * from 'theme/typography';
export * from 'theme/useIsLargeText';
export * from 'theme/useTheme';
export * from 'theme/weatherColors';
