import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../styles/colors';
import { At, Canvas, Lines, Pin, WreckPhoto } from './shapes';

export function RecordPicture() {
  return (
    <Canvas>
      <Rect x={6} y={36} width={288} height={228} rx={16} fill={colors.page} opacity={0.25} />
      <Rect x={38} y={6} width={224} height={288} rx={16} fill={colors.page} />
      <WreckPhoto x={50} y={18} />
      <Pin x={64} y={154} color={colors.buoy} />
      <Lines x={86} y={143} widths={[120, 160, 140, 100]} />
      {[50, 119, 188].map(x => (
        <Rect key={x} x={x} y={204} width={62} height={34} rx={8} fill={colors.primaryTint} />
      ))}
      <Rect x={50} y={250} width={200} height={32} rx={8} fill={colors.primary} />
      <Path d="M150 259v14M143 266h14" stroke={colors.page} strokeWidth={3} strokeLinecap="round" />
    </Canvas>
  );
}

export function DossierPicture() {
  return (
    <Canvas>
      <Path d="M10 96q0-14 14-14h70l20 20h162q14 0 14 14v150H10z" fill={colors.primaryBright} />
      <G transform="rotate(-7 90 110)">
        <Rect x={34} y={34} width={120} height={160} rx={10} fill={colors.cautionTint} />
        <Lines x={48} y={52} widths={[70, 92, 84, 92, 60, 88, 76]} />
      </G>
      <G transform="rotate(6 210 120)">
        <Rect x={140} y={50} width={136} height={140} rx={10} fill={colors.page} />
        <WreckPhoto x={148} y={58} scale={0.6} />
        <Lines x={150} y={134} widths={[80, 104]} />
      </G>
      <Rect x={4} y={166} width={292} height={116} rx={16} fill={colors.water} />
      <Rect x={28} y={196} width={244} height={56} rx={12} fill={colors.page} />
      <Pin x={56} y={224} color={colors.buoy} />
      <Lines x={82} y={213} widths={[110, 160]} />
    </Canvas>
  );
}

const cardsInColumns = [3, 2, 0];

export function BoardPicture() {
  return (
    <Canvas>
      {cardsInColumns.map((cardCount, column) => (
        <At key={column} x={column * 103} y={20}>
          <Rect width={94} height={260} rx={12} fill={colors.page} opacity={0.22} />
          <Rect x={10} y={14} width={52} height={8} rx={4} fill={colors.page} />
          {Array.from({ length: cardCount }, (_, row) => (
            <At key={row} x={7} y={38 + row * 62}>
              <Rect width={80} height={54} rx={8} fill={colors.page} />
              <Lines x={10} y={10} widths={[40, 60, 48]} />
            </At>
          ))}
        </At>
      ))}
      <Path
        d="M152 200q70 14 96-48"
        fill="none"
        stroke={colors.page}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 8"
      />
      <G transform="rotate(5 252 100)">
        <Rect x={211} y={60} width={82} height={80} rx={8} fill={colors.page} />
        <Pin x={234} y={83} color={colors.buoy} />
        <Lines x={221} y={106} widths={[44, 60]} />
        <Circle
          cx={282}
          cy={64}
          r={13}
          fill={colors.success}
          stroke={colors.page}
          strokeWidth={2.5}
        />
        <Path d="M276 64l4 5 8-9" fill="none" stroke={colors.page} strokeWidth={2.5} />
      </G>
    </Canvas>
  );
}
