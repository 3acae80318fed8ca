import { type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

const LINEAR_END_POINTS = {
  horizontal: { x2: '100%', y2: '0%' },
  vertical: { x2: '0%', y2: '100%' },
  diagonal: { x2: '100%', y2: '100%' },
};

export type GradientStops = readonly (readonly [offset: number, color: string, opacity?: number])[];

interface GradientProps {
  direction: keyof typeof LINEAR_END_POINTS | 'radial';
  stops: GradientStops;
  paint?: 'fill' | 'stroke';
  children: ReactNode;
}

/** Paints each child shape with a gradient across that shape's bounding box. */
export function Gradient({ direction, stops, paint = 'fill', children }: GradientProps): ReactNode {
  const id = useId();
  const stopElements = stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <>
      <Defs>
        {direction === 'radial' ? (
          <RadialGradient id={id}>{stopElements}</RadialGradient>
        ) : (
          <LinearGradient id={id} {...LINEAR_END_POINTS[direction]}>
            {stopElements}
          </LinearGradient>
        )}
      </Defs>
      <G {...{ [paint]: `url(#${id})` }}>{children}</G>
    </>
  );
}
