import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Divider } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. Such a card must not contain another control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between each two, under an optional section title. */
export function ListCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title && (
        <Text
          role="heading"
          variant="caption"
          weight="bold"
          color="secondaryText"
          style={styles.sectionTitle}
        >
          {title}
        </Text>
      )}
      <View style={[styles.card, styles.listCard]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  card: { ...raisedSurface, borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  listCard: { paddingVertical: spacing.xs, gap: 0 },
  sectionTitle: { margin: spacing.sm, marginHorizontal: spacing.lg },
}));
