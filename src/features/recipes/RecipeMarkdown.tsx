import type { ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

function StepNumber({ index }: { index: number }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.stepNumber}>
      <Text variant="caption" weight="bold" onTint="primary" isCentered>
        {formatNumber(index + 1)}
      </Text>
    </View>
  );
}

/** Draws each node with the app's own primitives, so that it follows the theme and the typeface. */
const RULES: RenderRules = {
  body: (node, children) => <Column key={node.key}>{children}</Column>,
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading">
      {children}
    </Text>
  ),
  ordered_list: (node, children) => (
    <Column key={node.key} role="list">
      {children}
    </Column>
  ),
  list_item: (node, children) => (
    <Row key={node.key} role="listitem" align="baseline">
      <StepNumber index={node.index} />
      <Text>{children}</Text>
    </Row>
  ),
  textgroup: (_node, children) => children,
  text: (node) => node.content,
};

/** Renders second-level headings and numbered lists. */
export function RecipeMarkdown({ source }: { source: string }): ReactElement {
  return <Markdown rules={RULES}>{source}</Markdown>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    minWidth: 26,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.tints.primary,
  },
}));
