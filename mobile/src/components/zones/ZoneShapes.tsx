import { isSelfIntersecting, type Point } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, Mask, Path, Rect, Svg } from 'react-native-svg';
import { darkColors } from '../../theme';
import type { ZoneDraft } from '../../utils/zones/zoneDraft';
import type { FrameSize } from '../../utils/zones/zoneGeometry';

function buildPathData(polygon: Point[], frame: FrameSize): string {
  const coordinates = polygon.map(
    ({ x, y }) => `${x * frame.width},${y * frame.height}`,
  );
  return polygon.length > 0 ? `M${coordinates.join('L')}Z` : '';
}

interface ZoneShapesProps {
  draft: ZoneDraft;
  frame: FrameSize;
}

/** Outlines the zones and dims the picture outside them. The backdrop is dark in both themes. */
export function ZoneShapes({ draft, frame }: ZoneShapesProps): ReactElement {
  const { zones, zoneIndex, isDrawing } = draft;
  const paths = zones.map(({ polygon }) => buildPathData(polygon, frame));
  return (
    <Svg {...frame} style={StyleSheet.absoluteFill}>
      <Defs>
        <Mask id="outsideZones">
          <Rect {...frame} fill={darkColors.onFill} />
          {paths.map((path, index) => (
            <Path key={index} d={path} fill={darkColors.videoBackground} />
          ))}
        </Mask>
      </Defs>
      {zones.length > 0 && !isDrawing && (
        <Rect
          {...frame}
          fill={darkColors.videoBackground}
          fillOpacity={0.45}
          mask="url(#outsideZones)"
        />
      )}
      {zones.map(({ polygon }, index) => {
        const isSelected = index === zoneIndex;
        const isInvalid = polygon.length > 2 && isSelfIntersecting(polygon);
        const validColor = isSelected ? darkColors.primary : darkColors.onFill;
        const color = isInvalid ? darkColors.danger : validColor;
        return (
          <Path
            key={index}
            d={paths[index]}
            fill={color}
            fillOpacity={isSelected ? 0.25 : 0}
            stroke={color}
            strokeWidth={isSelected ? 2.5 : 1.5}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
