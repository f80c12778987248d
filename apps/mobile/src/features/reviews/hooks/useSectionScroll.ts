import { useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** A section becomes active this many points before it reaches the top. */
const ACTIVATION_DISTANCE = 32;

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  activeIndex: number;
  setSectionHeight: (index: number, height: number) => void;
  scrollToSection: (index: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Links section chips to sections that are stacked without gaps from the top of a scroll view. */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const heightsRef = useRef<number[]>([]);
  const requestedIndexRef = useRef(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const isMotionReduced = useReducedMotion();

  function getSectionOffset(index: number): number {
    return heightsRef.current.slice(0, index).reduce((offset, height) => offset + height, 0);
  }

  return {
    scrollRef,
    activeIndex,
    setSectionHeight(index, height) {
      heightsRef.current[index] = height;
    },
    scrollToSection(index) {
      requestedIndexRef.current = index;
      setActiveIndex(index);
      scrollRef.current?.scrollTo({ y: getSectionOffset(index), animated: !isMotionReduced });
    },
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const activationOffset = contentOffset.y + ACTIVATION_DISTANCE;
      const reachedCount = heightsRef.current.filter(
        (_, index) => getSectionOffset(index) <= activationOffset
      ).length;
      // The last sections cannot reach the top, so at the end the requested one stays active.
      const isAtEnd = activationOffset + layoutMeasurement.height >= contentSize.height;
      setActiveIndex(Math.max(reachedCount - 1, isAtEnd ? requestedIndexRef.current : 0));
    },
  };
}
