import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme/index.js';

/** Scrolls named views to the top of a scroll view, once the current update has rendered. */
export const useScrollTargets = () => {
  const scrollRef = useAnimatedRef();
  const contentRef = useRef(null);
  const viewsRef = useRef({});
  const [request, setRequest] = useState(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // The next frame includes the sections that an error has just expanded.
    const frameId = requestAnimationFrame(() =>
      viewsRef.current[request?.name]?.measureLayout(
        contentRef.current,
        (x, y) =>
          scrollRef.current?.scrollTo({
            y: y - spacing.sm,
            animated: !isMotionReduced,
          }),
      ),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, request, scrollRef]);

  const registerTarget = useCallback(
    name => view => {
      viewsRef.current[name] = view;
    },
    [],
  );

  const scrollToTarget = useCallback(name => setRequest({ name }), []);

  return { scrollRef, contentRef, registerTarget, scrollToTarget };
};
