import Svg, { Path } from 'react-native-svg';
import {
  PARCEL_FACES,
  PARCEL_TAPE,
  PARCEL_VIEW_BOX_SIZE,
  RETURN_ARROW,
} from '../constants/parcelDrawing';

/** Decorative. The drawing fits a round backdrop whose diameter is `size`. */
export function ParcelIllustration({ size, arrowColor }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${PARCEL_VIEW_BOX_SIZE} ${PARCEL_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      {[...PARCEL_FACES, PARCEL_TAPE].map(({ path, color }) => (
        <Path key={path} d={path} fill={color} />
      ))}
      <Path
        d={RETURN_ARROW.path}
        fill="none"
        stroke={arrowColor}
        strokeWidth={RETURN_ARROW.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
