import {Defs, LinearGradient} from 'react-native-svg';

/** Defines a gradient over `height` points, whatever the shape that uses it. `children` are its stops. */
export function VerticalGradient({id, height, children}) {
  return (
    <Defs>
      <LinearGradient
        id={id}
        x1={0}
        y1={0}
        x2={0}
        y2={height}
        gradientUnits="userSpaceOnUse">
        {children}
      </LinearGradient>
    </Defs>
  );
}
