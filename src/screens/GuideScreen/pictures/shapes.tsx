import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../styles/colors';

interface Place {
  x: number;
  y: number;
}

/** Every picture is drawn on a square of 300 units. */
export function Canvas({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox="0 0 300 300" style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

export function At({ x, y, children }: PropsWithChildren<Place>) {
  return <G transform={`translate(${x} ${y})`}>{children}</G>;
}

export function Pin({ color = colors.primary, ...place }: Place & { color?: string }) {
  return (
    <At {...place}>
      <Circle r={13} fill={color} stroke={colors.page} strokeWidth={2.5} />
      <Path
        d="M0-7v14M-4-3h8M-6 2q1 5 6 5t6-5"
        fill="none"
        stroke={colors.page}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </At>
  );
}

/** Bars that stand for lines of text. */
export function Lines({ widths, ...place }: Place & { widths: number[] }) {
  return (
    <At {...place}>
      {widths.map((width, row) => (
        <Rect
          key={row}
          y={row * 14}
          width={width}
          height={7}
          rx={3.5}
          fill={row === 0 ? colors.textSecondary : colors.border}
        />
      ))}
    </At>
  );
}

/** A steamer on the sea bed, 200 by 110 units before scaling. */
export function WreckPhoto({ x, y, scale = 1 }: Place & { scale?: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect width={200} height={110} rx={8} fill={colors.cyanBright} />
      <Path d="M50 0h22L56 100H14zM124 0h14l38 100h-38z" fill={colors.page} opacity={0.15} />
      <Path
        d="M36 72l130-18-14 32-106 14zM78 52l44-6 2 16-44 6zM94 32l12-2 3 20-12 2zM58 34h3l5 36h-3zM138 20h3l5 38h-3z"
        fill={colors.seaBed}
      />
      <Path d="M0 96q50-12 100-4t100-4v14q0 8-8 8H8q-8 0-8-8z" fill={colors.seaBed} />
    </G>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
