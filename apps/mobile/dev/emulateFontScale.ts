import { Dimensions } from 'react-native';
import tokens from '../src/theme/tokens.json';

/** Gives a browser the phone's text size setting. Tab labels do not scale on a phone either. */
export function emulateFontScale(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  for (const [variant, size] of Object.entries(tokens.fontSize)) {
    const [fontSize = '', lineHeight = 'normal'] = [size]
      .flat()
      .map((length) => `calc(${fontScale} * ${length})`);
    styleSheet.insertRule(
      `.text-${variant}:not([role=tab] *) { font-size: ${fontSize}; line-height: ${lineHeight} }`,
    );
  }
  document.adoptedStyleSheets.push(styleSheet);

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
