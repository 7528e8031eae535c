import { Image } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Frame, PageElement, PageLayout, TextElement } from '../../domain/documents/page-layout';
import { fontFamilies, lightColors, radii } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
const BAR_HEIGHT_EM = 0.5;

interface ElementProps<Element> {
  element: Element;
  /** Screen points per printed point. */
  scale: number;
}

function scaleFrame({ left, top, width, height }: Frame, scale: number): Frame & { position: 'absolute' } {
  return { position: 'absolute', left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}

/** Names are drawn as text. Smaller print would be illegible, so it is drawn as a bar. */
function TextPreview({ element, scale }: ElementProps<TextElement>): ReactElement {
  const { typeface, color, textAlign = 'left' } = element.style;
  const fontSize = element.style.fontSize * scale;
  const barStyle = { width: element.textWidth * scale, height: fontSize * BAR_HEIGHT_EM, backgroundColor: color };
  const frameStyle = scaleFrame(element.frame, scale);
  return (
    <View style={[frameStyle, styles.line, { alignItems: FLEX_ALIGNMENTS[textAlign] }]}>
      {typeface === 'serifSemiBold' ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontFamily: fontFamilies.serif, fontSize, lineHeight: frameStyle.height, color }}
        >
          {element.text}
        </Text>
      ) : (
        <View style={[styles.bar, barStyle]} />
      )}
    </View>
  );
}

function ElementPreview({ element, scale }: ElementProps<PageElement>): ReactElement {
  if (element.kind === 'text') return <TextPreview element={element} scale={scale} />;
  const frameStyle = { ...scaleFrame(element.frame, scale), borderRadius: (element.cornerRadius ?? 0) * scale };
  if (element.kind === 'image') {
    return <Image source={element.dataUri} contentFit={element.contentFit} style={frameStyle} />;
  }
  const { fillColor, border } = element;
  const borderStyle = border && {
    borderColor: border.color,
    borderWidth: Math.max(border.width * scale, StyleSheet.hairlineWidth),
  };
  return <View style={[frameStyle, borderStyle, { backgroundColor: fillColor }]} />;
}

/** A schematic of `page` at the available width. The sheet is white in dark mode too, as it is in the PDF. */
export const PagePreview = memo(function PagePreview({
  page,
  label,
}: {
  page: PageLayout;
  label: string;
}): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.sheet, { aspectRatio: page.width / page.height, boxShadow: `0 4px 16px ${colors.shadow}` }]}
    >
      {width > 0 ? (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {page.elements.map((element, index) => (
            <ElementPreview key={index} element={element} scale={width / page.width} />
          ))}
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: { width: '100%', borderRadius: 4, backgroundColor: lightColors.surface },
  line: { justifyContent: 'center' },
  bar: { borderRadius: radii.pill, opacity: 0.3 },
});
