import {Dimensions} from 'react-native';

import {getMaxFontScale, TEXT_STYLES} from 'theme';

/** Imitates the system's text size in a browser, where react-native-web has a constant font scale of 1. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), {fontScale});
  Dimensions.addEventListener('change', ({window}: {window: object}) => Object.assign(window, {fontScale}));

  const styleSheet = new CSSStyleSheet();
  for (let fontSize = TEXT_STYLES.caption.fontSize; fontSize <= TEXT_STYLES.display.fontSize; fontSize++) {
    const scaledSize = fontSize * Math.min(fontScale, getMaxFontScale(fontSize));
    styleSheet.insertRule(
      `[style*="Lato"][style*="font-size: ${fontSize}px"] {font-size: ${scaledSize}px !important; line-height: 1.25 !important}`,
    );
  }
  document.adoptedStyleSheets.push(styleSheet);
}
