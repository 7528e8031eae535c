import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** The shape of react-native-web's `Text` and `TextInput`. */
interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function getScaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }: TextProps, fontScale: number): TextStyle {
  if (allowFontScaling === false) return {};
  const multiplier = maxFontSizeMultiplier ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

function scaleComponentText(component: object, fontScale: number): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) =>
    render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  scaleComponentText(Text, fontScale);
  scaleComponentText(TextInput, fontScale);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
