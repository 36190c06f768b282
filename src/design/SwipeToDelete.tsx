import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { useIsRtl } from './useIsRtl';

interface SwipeToDeleteProps {
  /** Called once the row is swiped open. It must ask for confirmation. */
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: the row's edit sheet has the Delete button that screen readers use. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const isRtl = useIsRtl();
  const swipeableRef = useRef<SwipeableMethods>(null);
  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }
  function renderAction(): ReactElement {
    return (
      <View style={styles.action}>
        <Icon icon={Trash} color="onTone" />
      </View>
    );
  }
  // The library's left and right are physical in both directions.
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID="swipeable"
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.row}
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: 72,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.symptom,
  },
}));
