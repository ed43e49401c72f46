import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Follows the setting live, and holds still until the system has answered. */
export function useReduceMotion(): boolean {
  const [reduce, setReduce] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduce);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduce,
    );
    return () => listener.remove();
  }, []);
  return reduce;
}
