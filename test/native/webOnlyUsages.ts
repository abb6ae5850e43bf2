import { StyleSheet } from 'react-native';
import type { ReactTestRendererJSON } from 'react-test-renderer';

const TEXT_COMPONENT_PATTERN = /Text|TSpan/;
const HTML_TAG_PATTERN = /^[a-z]/;
const WEB_PROP_PATTERN = /^(className|dataSet|href|hrefAttrs|onContextMenu|onMouse\w+|onWheel)$/;
const WEB_STYLE_PATTERN =
  /^(backdropFilter|background|float|grid\w+|overflow[XY]|overflowWrap|textOverflow|visibility|whiteSpace|wordBreak)$/;
const WEB_STYLE_VALUE_PATTERN = /^(-?[\d.]+(px|r?em|v[hw])|calc\(.*|block|fixed|grid|inline.*|sticky)$/;

function listOwnUsages({ type, props, children }: ReactTestRendererJSON): string[] {
  const usages = HTML_TAG_PATTERN.test(type) ? ['an HTML element'] : [];
  for (const child of children ?? []) {
    if (typeof child === 'string' && !TEXT_COMPONENT_PATTERN.test(type)) {
      usages.push(`the text "${child}" outside Text`);
    }
  }
  for (const [name, value] of Object.entries(props)) {
    if (value !== undefined && WEB_PROP_PATTERN.test(name)) {
      usages.push(`the prop ${name}`);
    }
  }
  for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
    if (WEB_STYLE_PATTERN.test(name) || WEB_STYLE_VALUE_PATTERN.test(String(value))) {
      usages.push(`the style ${name}: ${value}`);
    }
  }
  return usages.map(usage => `${type}: ${usage}`);
}

/** Lists what react-native-web accepts in a rendered tree, but a phone rejects or ignores. */
export function listWebOnlyUsages(tree): string[] {
  const elements = [tree ?? []].flat().filter(node => typeof node !== 'string');
  return elements.flatMap(element => [...listOwnUsages(element), ...listWebOnlyUsages(element.children)]);
}
