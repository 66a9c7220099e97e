import type { PropsWithChildren } from 'react';
import { Circle, Path, Polygon, Rect } from 'react-native-svg';
import { colors } from '../../../styles/colors';
import { Canvas, Lines, Pin, WreckPhoto } from './shapes';

const zoneCorners = [
  [48, 66],
  [160, 52],
  [186, 170],
  [66, 196],
];

/** The same coast in both pictures, with the wreck under study in orange. */
function Chart({ children }: PropsWithChildren) {
  return (
    <Canvas>
      <Rect width={300} height={300} rx={20} fill={colors.water} />
      <Path d="M170 0h110q20 0 20 20v190q-30-6-42-34t-34-44-14-56-40-76z" fill={colors.land} />
      {children}
      <Pin x={82} y={164} />
      <Pin x={216} y={196} />
      <Circle
        cx={124}
        cy={110}
        r={26}
        fill="none"
        stroke={colors.buoy}
        strokeWidth={2.5}
        strokeDasharray="6 5"
      />
      <Pin x={124} y={110} color={colors.buoy} />
    </Canvas>
  );
}

export function MapPicture() {
  return (
    <Chart>
      <Path d="M0 70Q90 14 196 52" fill="none" stroke={colors.cyan} strokeWidth={3} />
      <Rect x={16} y={222} width={268} height={64} rx={12} fill={colors.page} />
      <WreckPhoto x={26} y={232} scale={0.4} />
      <Lines x={118} y={236} widths={[110, 150, 90]} />
    </Chart>
  );
}

export function ZonePicture() {
  return (
    <Chart>
      <Polygon
        points={zoneCorners.join(' ')}
        fill={colors.cyanBright}
        fillOpacity={0.25}
        stroke={colors.cyan}
        strokeWidth={3}
      />
      {zoneCorners.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={7}
          fill={colors.page}
          stroke={colors.cyan}
          strokeWidth={3}
        />
      ))}
      <Rect x={16} y={230} width={268} height={56} rx={12} fill={colors.page} />
      <Pin x={44} y={258} color={colors.buoy} />
      <Pin x={76} y={258} />
      <Lines x={104} y={247} widths={[100, 150]} />
    </Chart>
  );
}
