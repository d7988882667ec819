import type {ReactElement} from 'react';
import {Path, Rect} from 'react-native-svg';
import {lineLengthMm, type Plan} from '../../services/sampling';
import {colours} from '../theme';
import type {CrossSection} from './crossSection';

const PORT_LENGTH = 14;

/** The wall, the sampling lines and their ports. */
export function DuctOutline({view, plan}: {view: CrossSection; plan: Plan}): ReactElement {
  const {size, left, top, width, height, scale} = view;
  return (
    <>
      <Path
        d={view.linesPath(plan, -PORT_LENGTH / scale, 0)}
        stroke={colours.muted}
        strokeWidth={Math.min(12, width / plan.lines / 2)}
      />
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={size.shape === 'circular' ? width / 2 : 0}
        fill={colours.page}
        stroke={colours.text}
        strokeWidth={2}
      />
      <Path
        d={view.linesPath(plan, 0, lineLengthMm(size))}
        stroke={colours.outline}
        strokeDasharray="4 3"
      />
    </>
  );
}
