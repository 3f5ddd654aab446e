import { maxFontScales, textStyles, type TextVariant } from '@health/mobile/src/ui/typography';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { BenchSection } from './controls';

const LARGE_FONT_SCALE = 2;
const scaledProperties = { fontSize: 'font-size', lineHeight: 'line-height' } as const;

type ScaledProperty = keyof typeof scaledProperties;

function getFontScale(property: ScaledProperty, sizePx: number): number {
  const cappedVariant = Object.entries(maxFontScales).find(
    ([variant]) => textStyles[variant as TextVariant][property] === sizePx,
  );
  return cappedVariant?.[1] ?? LARGE_FONT_SCALE;
}

function createLargeTextStyleSheet(): CSSStyleSheet {
  const styleElement = document.getElementById('react-native-stylesheet') as HTMLStyleElement;
  const styleSheet = new CSSStyleSheet();
  for (const rule of Array.from(styleElement.sheet?.cssRules ?? [])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of Object.keys(scaledProperties) as ScaledProperty[]) {
      const sizePx = parseFloat(rule.style[property]);
      if (!rule.selectorText.startsWith('.r-') || Number.isNaN(sizePx)) continue;
      const scaledPx = sizePx * getFontScale(property, sizePx);
      styleSheet.insertRule(`${rule.selectorText} { ${scaledProperties[property]}: ${scaledPx}px }`);
    }
  }
  return styleSheet;
}

function setLargeText(isEnabled: boolean): void {
  document.adoptedStyleSheets = isEnabled ? [createLargeTextStyleSheet()] : [];
  // The resize event schedules a render of each useWindowDimensions() caller, which then reads `fontScale`.
  visualViewport?.dispatchEvent(new Event('resize'));
  Dimensions.get('window').fontScale = isEnabled ? LARGE_FONT_SCALE : 1;
}

/** Stands in for the phone's text size setting, which react-native-web does not implement. */
export function TextSizePanel(): ReactNode {
  return (
    <BenchSection title="Display">
      <label>
        <input type="checkbox" onChange={({ target }) => setLargeText(target.checked)} />
        Text at 200%
      </label>
    </BenchSection>
  );
}
