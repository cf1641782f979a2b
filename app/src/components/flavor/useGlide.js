import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const GLIDE = {
  toValue: 1,
  duration: 450,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: false,
};

/** A list of numbers that moves to `target` over a moment. Keep `target` the same between renders. */
export function useGlide(target) {
  const [values, setValues] = useState(target);
  const latest = useRef(target);

  useEffect(() => {
    const from = latest.current;
    if (from.every((value, index) => value === target[index])) return undefined;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => {
      latest.current = target.map((to, index) => from[index] + (to - from[index]) * value);
      setValues(latest.current);
    });
    Animated.timing(progress, GLIDE).start();
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && progress.setValue(1));
    return () => {
      progress.removeAllListeners();
      progress.stopAnimation();
    };
  }, [target]);

  return values;
}
