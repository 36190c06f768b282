import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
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
  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="onTone" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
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
