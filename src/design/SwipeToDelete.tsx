import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface SwipeToDeleteProps {
  /** Called once the row is swiped open. It must ask for confirmation. */
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: the row's edit sheet has the Delete button that screen readers use. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not also press the row.
  const [isSwiping, setIsSwiping] = useState(false);
  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="onTone" />
        </View>
      )}
    >
      <View style={isSwiping && styles.swiping}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  swiping: { pointerEvents: 'none' },
  action: {
    width: 72,
    margin: spacing.xs,
    marginStart: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.symptom,
  },
}));
