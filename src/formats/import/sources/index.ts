import type { Format } from '../format';
import { chargePoint } from './chargepoint';
import { drivvo } from './drivvo';
import { evLogbook } from './ev-logbook';
import { evcc } from './evcc';
import { fuelio } from './fuelio';
import { goE } from './go-e';
import { hyundaiKia } from './hyundai-kia';
import { lubeLogger } from './lubelogger';
import { mySkoda } from './myskoda';
import { openWb } from './openwb';
import { polestar } from './polestar';
import { spritmonitor } from './spritmonitor';
import { strava } from './strava';
import { tesla } from './tesla';
import { teslaMate } from './teslamate';
import { tessie } from './tessie';
import { volkswagen } from './volkswagen';
import { volvo } from './volvo';

/** The first format with a matching layout is used. */
export const FORMATS: readonly Format[] = [
  evLogbook,
  chargePoint,
  drivvo,
  evcc,
  fuelio,
  goE,
  hyundaiKia,
  lubeLogger,
  mySkoda,
  openWb,
  polestar,
  spritmonitor,
  strava,
  tesla,
  teslaMate,
  tessie,
  volkswagen,
  volvo,
];
