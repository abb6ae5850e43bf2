import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { space, textVariants } from '../../constants/theme';
import { parseMarkdown, type MarkdownBlock, type TextSpan } from './parseMarkdown';

function Paragraph({ spans }: { spans: TextSpan[] }): ReactElement {
  return (
    <AppText style={styles.line}>
      {spans.map(({ text, isStrong }, index) => (
        <Text key={index} style={isStrong && styles.strong}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

function Block({ block }: { block: MarkdownBlock }): ReactElement {
  switch (block.type) {
    case 'heading':
      return <SectionHeading title={block.text} />;
    case 'caution':
      return <Notice tone="caution" message={block.text} />;
    case 'paragraph':
      return <Paragraph spans={block.spans} />;
    case 'list':
      return (
        <Stack role="list" gap="xs">
          {block.items.map((spans, index) => (
            <Stack key={index} row accessible role="listitem" align="flex-start" gap="xs">
              <AppText
                aria-hidden={!block.isOrdered}
                variant="bodyStrong"
                color="primary"
                style={[styles.line, styles.marker]}
              >
                {block.isOrdered ? `${index + 1}.` : '•'}
              </AppText>
              <Paragraph spans={spans} />
            </Stack>
          ))}
        </Stack>
      );
  }
}

export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(markdown), [markdown]);
  return (
    <Stack style={styles.body}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingVertical: space.xs },
  line: { lineHeight: 26 },
  strong: { fontFamily: textVariants.bodyStrong.fontFamily },
  marker: { minWidth: space.md, flexShrink: 0 },
});
