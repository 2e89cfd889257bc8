export * from 'components/core/Adjustable';
export * from 'components/core/Divider';
export * from 'components/core/Icon';
export * from 'components/core/ScreenStatusBar';
export * from 'components/core/Stack';
export * from 'components/core/Touchable';
