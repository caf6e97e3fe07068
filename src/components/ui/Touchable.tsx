import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  pageX: number;
  pageY: number;
}

/** Records `tap` and returns true, unless it is the second half of a double tap. */
const AcceptTapContext = createContext<(tap: Tap) => boolean>(() => true);

function isWithinDoubleTapRadius(first: Tap, second: Tap): boolean {
  return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) < DOUBLE_TAP_RADIUS;
}

/**
 * After a press, covers its position for half a second, so that a second tap cannot hit the control,
 * map or backdrop that has moved under the finger.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [lastTap, setLastTap] = useState<Tap | null>(null);
  // On a slow phone the second tap is queued before the cover has rendered.
  const lastTapRef = useRef<Tap | null>(null);

  const acceptTap = useCallback(({ pageX, pageY }: Tap) => {
    const tap = { pageX, pageY };
    if (lastTapRef.current && isWithinDoubleTapRadius(lastTapRef.current, tap)) return false;
    lastTapRef.current = tap;
    setLastTap(tap);
    return true;
  }, []);

  useEffect(() => {
    if (!lastTap) return;
    const timer = setTimeout(() => {
      lastTapRef.current = null;
      setLastTap(null);
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return (
    <AcceptTapContext value={acceptTap}>
      {children}
      {lastTap && (
        // Android's gesture handlers, such as a backdrop's, skip a transparent view without one.
        <GestureDetector gesture={Gesture.Tap()}>
          <View style={[styles.cover, { left: lastTap.pageX, top: lastTap.pageY }]} />
        </GestureDetector>
      )}
    </AcceptTapContext>
  );
}

interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, at least 44 dp, and dimmed while pressed. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const acceptTap = useContext(AcceptTapContext);

  function handlePress(event?: GestureResponderEvent): void {
    // A press by screen reader or keyboard has no position.
    if (!event?.nativeEvent.pageX || acceptTap(event.nativeEvent)) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
