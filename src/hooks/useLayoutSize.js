import {useCallback, useState} from 'react';

/** Returns `[size, onLayout]`; `size` is null until the view has an area. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({nativeEvent}) => {
    const {width, height} = nativeEvent.layout;
    // A hidden tab reports 0 × 0; keeping its last size avoids a relayout.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}
