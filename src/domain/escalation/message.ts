import { SMS } from '../constants';
import type { Coordinates } from '../models';

const ALERT_TEXT =
  'Drowsiness alert: the driver using this app has had repeated fatigue alerts and may need help.';

export function smsText(position: Coordinates | null): string {
  if (!position) return ALERT_TEXT;
  const query = [position.lat, position.lng]
    .map((degrees) => degrees.toFixed(SMS.coordinateDecimals))
    .join(',');
  return `${ALERT_TEXT} Location: https://maps.google.com/?q=${query}`;
}
