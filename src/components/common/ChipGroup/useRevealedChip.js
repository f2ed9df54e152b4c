import {useEffect, useEffectEvent, useRef} from 'react';
import {clamp} from '../../../utils/parameterScale';

/** Keeps the chip of `value` in view. Returns `{scrollerProps, getChipProps}`. */
export function useRevealedChip(value) {
  const scroller = useRef(null);
  const {current: geometry} = useRef({offset: 0, width: 0, chips: new Map()});

  function revealChip() {
    const {offset, width, chips} = geometry;
    const chip = chips.get(value);
    if (chip && width > 0) {
      const x = clamp(offset, chip.x + chip.width - width, chip.x);
      scroller.current.scrollTo({x, animated: false});
    }
  }
  const onValueChange = useEffectEvent(revealChip);
  useEffect(() => onValueChange(), [value]);

  return {
    scrollerProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        geometry.offset = nativeEvent.contentOffset.x;
      },
      onLayout({nativeEvent}) {
        geometry.width = nativeEvent.layout.width;
        revealChip();
      },
    },
    getChipProps: chipValue => ({
      onLayout({nativeEvent}) {
        geometry.chips.set(chipValue, nativeEvent.layout);
        if (chipValue === value) {
          revealChip();
        }
      },
    }),
  };
}
